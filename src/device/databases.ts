import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { Database, Databases, SqlRow } from '../services/Database';
import { fileExists } from './files';

// These wrap the library's callbacks, because its promise mode reports failures as successes.

const OPEN_TIMEOUT_MS = 10_000;

let connectionCount = 0;

function connect(path: string): Promise<SQLiteDatabase> {
  // The library shares connections by name. With a name each, closing one leaves the others open,
  // and a file that was replaced is read afresh.
  connectionCount += 1;
  const name = `${path}#${connectionCount}`;

  return new Promise((resolve, reject) => {
    // When iOS cannot open the file, it calls neither callback.
    const timer = setTimeout(fail, OPEN_TIMEOUT_MS);

    function fail(): void {
      clearTimeout(timer);
      reject(new Error(`Could not open ${path}.`));
    }

    function succeed(connection: SQLiteDatabase): void {
      clearTimeout(timer);
      resolve(connection);
    }

    SQLite.openDatabase({ name, readOnly: true, createFromLocation: path }, succeed, fail);
  });
}

function query(
  connection: SQLiteDatabase,
  sql: string,
  parameters: readonly (string | number)[],
): Promise<SqlRow[]> {
  return new Promise((resolve, reject) => {
    connection.readTransaction(
      transaction =>
        transaction.executeSql(sql, [...parameters], (_, { rows }) =>
          resolve(rows.raw() as SqlRow[]),
        ),
      error => reject(new Error(error.message)),
    );
  });
}

function disconnect(connection: SQLiteDatabase): Promise<void> {
  return new Promise((resolve, reject) => {
    connection.close(resolve, () => reject(new Error('Could not close the database.')));
  });
}

function toDatabase(connection: SQLiteDatabase): Database {
  const running = new Set<Promise<SqlRow[]>>();
  let closing: Promise<void> | null = null;

  return {
    select(sql, parameters = []) {
      if (closing) {
        return Promise.reject(new Error('The database is closed.'));
      }
      const rows = query(connection, sql, parameters);
      running.add(rows);
      return rows.finally(() => running.delete(rows));
    },

    close() {
      // The library refuses to close during a query, and never answers the ones in its queue.
      closing ??= Promise.allSettled([...running]).then(() => disconnect(connection));
      return closing;
    },
  };
}

export const databases: Databases = {
  async open(path) {
    if (!(await fileExists(path))) {
      throw new Error(`There is no file at ${path}.`);
    }
    return toDatabase(await connect(path));
  },
};
