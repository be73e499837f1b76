import type { Transaction } from "./database";
import { MIGRATIONS } from "./migrations";

export async function migrateDatabase(transaction: Transaction): Promise<void> {
  const [row] = await transaction.queryRows<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await transaction.runScript(migration);
    await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
  }
}
