import type { SQLiteDatabase } from 'expo-sqlite';

/** The library's own hides a full disk: SQLite has by then rolled back, so a second rollback fails. */
export async function inTransaction(sqlite: SQLiteDatabase, work: () => Promise<void>): Promise<void> {
  await sqlite.execAsync('BEGIN');
  try {
    await work();
    await sqlite.execAsync('COMMIT');
  } catch (error) {
    if (await sqlite.isInTransactionAsync()) await sqlite.execAsync('ROLLBACK');
    throw error;
  }
}
