import initSqlJs from 'sql.js';
import { sqlJsDatabase } from './sqlJsDatabase';

let database;
beforeEach(async () => {
  database = sqlJsDatabase(await initSqlJs(), new Uint8Array());
});
afterEach(() => database.close());

test('a row has its cells by column name', async () => {
  expect(await database.select("SELECT 1 AS a, 'ø' AS b, NULL AS c")).toEqual([
    { a: 1, b: 'ø', c: null },
  ]);
});

test('a number is bound as text, as on Android', async () => {
  expect(await database.select('SELECT typeof(?) AS kind', [5])).toEqual([{ kind: 'text' }]);
});

test('a BLOB arrives as base64 with a line break, as on Android', async () => {
  expect(await database.select("SELECT x'00ff10' AS data")).toEqual([{ data: 'AP8Q\n' }]);
});

test('bad SQL rejects rather than throws', async () => {
  await expect(database.select('SELECT * FROM nowhere')).rejects.toThrow('no such table');
});
