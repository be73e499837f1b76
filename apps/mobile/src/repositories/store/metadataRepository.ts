import type { SqlReader, Transaction } from "../../db/database";

export async function getMetadata(reader: SqlReader, key: string): Promise<string | null> {
  const [row] = await reader.queryRows<{ value: string }>(
    "SELECT value FROM metadata WHERE key = ?",
    [key],
  );
  return row?.value ?? null;
}

export function setMetadata(transaction: Transaction, key: string, value: string): Promise<void> {
  return transaction.runStatement("REPLACE INTO metadata (key, value) VALUES (?, ?)", [key, value]);
}
