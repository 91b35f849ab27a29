import type { MySqlRawQueryResult } from 'drizzle-orm/mysql2';

const BATCH_SIZE = 2000;

/** Short statements keep a large backlog from holding row locks or timing out. */
export async function runInBatches(
  runBatch: (batchSize: number) => Promise<MySqlRawQueryResult>,
): Promise<void> {
  let affectedRowCount: number;
  do {
    [{ affectedRows: affectedRowCount }] = await runBatch(BATCH_SIZE);
  } while (affectedRowCount === BATCH_SIZE);
}
