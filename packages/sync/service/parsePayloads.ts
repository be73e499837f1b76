import { parseRecord } from "@shotstone/domain";

import { isOversizedPayload } from "../cloud/payloadSize";
import { mapInBatches } from "../util/mapInBatches";
import type { ParsedPayloads } from "./syncRepository";

const PAYLOADS_PER_BATCH = 250;

function parseBatch(payloads: string[]): ParsedPayloads {
  const parsed: ParsedPayloads = { records: [], rejectedPayloads: [] };
  for (const payload of payloads) {
    const result = isOversizedPayload(payload) ? null : parseRecord(payload);
    if (result?.isValid) parsed.records.push(result.record);
    else parsed.rejectedPayloads.push(payload);
  }
  return parsed;
}

/** Separates the valid records from the payloads that are invalid or oversized. */
export async function parsePayloads(payloads: string[]): Promise<ParsedPayloads> {
  const batches = await mapInBatches(payloads, parseBatch, { batchSize: PAYLOADS_PER_BATCH });
  return {
    records: batches.flatMap((batch) => batch.records),
    rejectedPayloads: batches.flatMap((batch) => batch.rejectedPayloads),
  };
}
