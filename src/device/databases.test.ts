import initSqlJs from 'sql.js';
import { startPhone } from '../../__tests__/native/startPhone';

const PATH = 'packages/city.sqlite';
const NAMES = 'SELECT name FROM stops';

let SQL;
let disk;
let connections;
let databases;

function packageWith(stopName) {
  return new SQL.Database()
    .run('CREATE TABLE stops (id INTEGER, name TEXT)')
    .run('INSERT INTO stops VALUES (7, ?)', [stopName]);
}

function execute(file, { sql, params }) {
  try {
    const rows = [];
    file.each(sql, params.map(String), row => rows.push(row));
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: error.message };
  }
}

/** Shares connections by name, binds text as Android does, and fails to open silently as iOS does. */
const nativeSqlite = {
  open({ name, readOnly, assetFilename }, succeed) {
    const file = connections.get(name) ?? (readOnly && disk.get(assetFilename));
    if (file) {
      connections.set(name, file);
      setImmediate(succeed);
    }
  },
  backgroundExecuteSqlBatch({ dbargs, executes }, succeed) {
    const file = connections.get(dbargs.dbname);
    setImmediate(() => succeed(executes.map(statement => execute(file, statement))));
  },
  close({ path: name }, succeed) {
    connections.delete(name);
    setImmediate(succeed);
  },
};

beforeAll(async () => {
  SQL = await initSqlJs();
});

beforeEach(() => {
  disk = new Map([[PATH, packageWith('Harbour')]]);
  connections = new Map();
  startPhone('ios', {
    SQLite: nativeSqlite,
    RNFSManager: {
      RNFSDocumentDirectoryPath: '/documents',
      exists: async path => disk.has(path.replace('/documents/', '')),
    },
  });
  ({ databases } = jest.requireActual('./databases'));
});

afterEach(() => jest.useRealTimers());

test('a number that is bound as text finds its row through CAST', async () => {
  const database = await databases.open(PATH);
  const rows = await database.select(`${NAMES} WHERE id + 1 = CAST(? AS INTEGER)`, [8]);
  expect(rows).toEqual([{ name: 'Harbour' }]);
});

test("a failed query rejects with SQLite's message", async () => {
  const database = await databases.open(PATH);
  await expect(database.select('SELECT * FROM trips')).rejects.toThrow('no such table: trips');
});

test('a failed query does not hold up the next', async () => {
  const database = await databases.open(PATH);
  const [, next] = await Promise.allSettled([database.select('nonsense'), database.select(NAMES)]);
  expect(next.value).toEqual([{ name: 'Harbour' }]);
});

test('a missing file is refused by name', async () => {
  await expect(databases.open('packages/gone')).rejects.toThrow('no file at packages/gone');
});

test('an open that never calls back is given up', async () => {
  jest.useFakeTimers();
  disk.set(PATH, null);
  const opening = Promise.all([databases.open(PATH), jest.advanceTimersByTimeAsync(10_000)]);
  await expect(opening).rejects.toThrow('Could not open');
});

test('closing waits for running and queued queries', async () => {
  const database = await databases.open(PATH);
  const answers = [];
  database.select(NAMES).then(rows => answers.push(rows));
  database.select(NAMES).then(rows => answers.push(rows));
  await database.close();
  expect(answers).toHaveLength(2);
});

test('closing releases the connection, however often it is asked for', async () => {
  const database = await databases.open(PATH);
  await database.close();
  await database.close();
  expect(connections.size).toBe(0);
});

test('a query is refused once closing has begun', async () => {
  const database = await databases.open(PATH);
  const closing = database.close();
  await expect(database.select(NAMES)).rejects.toThrow('closed');
  await closing;
});

test('closing a file that is open twice leaves the other reader working', async () => {
  const [first, second] = await Promise.all([databases.open(PATH), databases.open(PATH)]);
  await first.close();
  expect(await second.select(NAMES)).toEqual([{ name: 'Harbour' }]);
});

test('a closed file can be opened again', async () => {
  await (await databases.open(PATH)).close();
  const database = await databases.open(PATH);
  expect(await database.select(NAMES)).toEqual([{ name: 'Harbour' }]);
});

test('a file that was replaced is read afresh while the old one is still open', async () => {
  await databases.open(PATH);
  disk.set(PATH, packageWith('Market'));
  const database = await databases.open(PATH);
  expect(await database.select(NAMES)).toEqual([{ name: 'Market' }]);
});
