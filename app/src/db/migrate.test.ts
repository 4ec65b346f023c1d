import { readdirSync } from 'node:fs';
import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { openDatabaseAsync } from 'expo-sqlite';
import { db } from './database';
import { MIGRATIONS, migrate } from './migrate';

test('the migrations make every table and column that the app declares', async () => {
  const tables = readdirSync(__dirname)
    .filter((file) => /-tables?\.ts$/.test(file))
    .flatMap((file) => Object.values(require(`./${file}`)))
    .filter((value) => is(value, SQLiteTable));
  expect(tables.map(getTableName)).toEqual(
    expect.arrayContaining(['documents', 'view_states', 'jobs', 'shared_links']),
  );
  for (const table of tables) {
    const columns = await db.values(`SELECT name FROM pragma_table_info('${getTableName(table)}')`);
    const declared = Object.keys(getTableColumns(table)).map((key) =>
      key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    );
    expect(columns.flat().sort()).toEqual(declared.sort());
  }
});

test('an older database keeps its rows, a failed step changes nothing, and a newer one is refused', async () => {
  const sqlite = await openDatabaseAsync('test');
  const version = async () => (await sqlite.getFirstAsync('PRAGMA user_version')).user_version;
  await migrate(sqlite, MIGRATIONS.slice(0, 1));
  await sqlite.execAsync(`INSERT INTO settings VALUES ('theme', '"dark"')`);

  await expect(migrate(sqlite, [...MIGRATIONS, 'NOT SQL'])).rejects.toThrow();
  expect(await version()).toBe(1);
  await migrate(sqlite);
  expect(await version()).toBe(MIGRATIONS.length);
  expect(await sqlite.getFirstAsync('SELECT value FROM settings')).toEqual({ value: '"dark"' });
  await expect(migrate(sqlite, MIGRATIONS.slice(0, 1))).rejects.toThrow('newer version');
});
