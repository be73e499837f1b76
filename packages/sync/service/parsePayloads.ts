import { parseRecord } from "@shotstone/domain";

import { isOversizedPayload } from "../cloud/payloadSize";
import type { ParsedPayloads } from "./syncRepository";

const PAYLOADS_PER_YIELD = 250;

/** Separates valid records from the rest, yielding regularly so that touches are still handled. */
export async function parsePayloads(payloads: string[]): Promise<ParsedPayloads> {
  const parsed: ParsedPayloads = { records: [], rejectedPayloads: [] };
  for (const [index, payload] of payloads.entries()) {
    if (index > 0 && index % PAYLOADS_PER_YIELD === 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    const result = isOversizedPayload(payload) ? null : parseRecord(payload);
    if (result?.isValid) parsed.records.push(result.record);
    else parsed.rejectedPayloads.push(payload);
  }
  return parsed;
}
