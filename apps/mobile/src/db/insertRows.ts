import type { SqlValue, Transaction } from "./database";

// SQLite allows 32,766.
const MAX_PARAMETER_COUNT = 6_000;

/**
 * Runs `insertClause`, such as `INSERT INTO table (a, b)`, for all `rows` in as few statements as
 * possible. Binding the values is faster than extracting them from one JSON array.
 */
export async function insertRows(
  transaction: Transaction,
  insertClause: string,
  rows: SqlValue[][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const placeholders = `(${firstRow.map(() => "?").join(",")})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / firstRow.length);
  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    const values = batch.map(() => placeholders).join(",");
    await transaction.runStatement(`${insertClause} VALUES ${values}`, batch.flat());
  }
}
