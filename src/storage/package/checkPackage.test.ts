import initSqlJs from 'sql.js';
import { alteredPackage } from '../../../__tests__/support/alteredPackage';
import { alderport, town } from '../../../__tests__/support/cities';
import { sqlJsDatabase } from '../../../tools/sqlite/sqlJsDatabase';
import { checkPackage } from './checkPackage';

const PAGE_BYTES = 4096;

const check = async ({ bytes }) => checkPackage(sqlJsDatabase(await initSqlJs(), bytes));

test('a whole package passes, and comes back open', async () => {
  const { timetable } = await check(await alderport.build());
  expect(timetable.info.region.name).toBe('Alderport');
});

test.each([
  ['DROP TABLE stops', 'no such table: stops'],
  ['DELETE FROM stops', /stops|station/],
  ['DELETE FROM stations', /stops|station/],
  ['DELETE FROM patterns', 'patterns'],
  ['DELETE FROM patterns WHERE idx = 0', 'patterns'],
  ["DELETE FROM blobs WHERE name = 'footpath_lengths'", 'footpaths'],
])('a package is refused after %s', async (sql, reason) => {
  await expect(check(await alteredPackage(town, sql))).rejects.toThrow(reason);
});

test('a package with no blobs is refused', async () => {
  await expect(check(await alteredPackage(town, 'DELETE FROM blobs'))).rejects.toThrow();
});

test('a package with streets, addresses and a map is refused if it lacks any one table', async () => {
  const database = sqlJsDatabase(await initSqlJs(), (await alderport.build()).bytes);
  const passesWithout = [];
  for (const { name } of await database.select(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    await check(await alteredPackage(alderport, `DROP TABLE ${name}`)).then(
      () => passesWithout.push(name),
      () => undefined,
    );
  }
  expect(passesWithout).toEqual([]);
});

test('a package whose last page is blank is refused', async () => {
  const bytes = (await town.build()).bytes.slice().fill(0, -PAGE_BYTES);
  await expect(check({ bytes })).rejects.toThrow(/damaged|malformed/);
});
