import { isOversizedPayload } from "@shotstone/sync";
import { v5 as createNameBasedUuid, NIL as NIL_UUID } from "uuid";

import type { SqlReader, Transaction } from "../../db/database";

/** The digest makes a payload count once however often it is listed, even if it is not stored. */
export async function addRejectedPayloads(
  transaction: Transaction,
  payloads: string[],
): Promise<void> {
  if (payloads.length === 0) return;
  const rows = payloads.map((payload) => ({
    digest: createNameBasedUuid(new TextEncoder().encode(payload), NIL_UUID),
    payload: isOversizedPayload(payload) ? null : payload,
  }));
  await transaction.runStatement(
    `INSERT OR IGNORE INTO rejected_records (digest, payload)
     SELECT value ->> 'digest', value ->> 'payload' FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function listRejectedPayloads(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ payload: string }>(
    "SELECT payload FROM rejected_records WHERE payload IS NOT NULL",
  );
  return rows.map((row) => row.payload);
}

/** Deletes the stored payloads that are not among `payloads`. */
export function retainRejectedPayloads(
  transaction: Transaction,
  payloads: string[],
): Promise<void> {
  return transaction.runStatement(
    `DELETE FROM rejected_records
     WHERE payload IS NOT NULL AND payload NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(payloads)],
  );
}

export function clearRejectedPayloads(transaction: Transaction): Promise<void> {
  return transaction.runScript("DELETE FROM rejected_records");
}
