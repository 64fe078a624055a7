import { strFromU8 } from 'fflate';
import type { SqlJsStatic } from 'sql.js';
import type { Database, SqlRow } from '../../src/services/Database';

/**
 * Opens a package off the phone: for commands, tests and the preview. It has the habits of
 * Android's driver, so that SQL which works here works there.
 */
export function sqlJsDatabase(sqlJs: SqlJsStatic, bytes: Uint8Array): Database {
  const database = new sqlJs.Database(bytes);

  const select = (sql: string, parameters: readonly (string | number)[]): SqlRow[] =>
    database.exec(sql, parameters.map(String)).flatMap(({ columns, values }) =>
      values.map(cells => {
        const row: SqlRow = {};
        columns.forEach((column, index) => {
          const cell = cells[index] ?? null;
          row[column] = ArrayBuffer.isView(cell) ? androidBase64(cell) : cell;
        });
        return row;
      }),
    );

  return {
    select: (sql, parameters = []) => new Promise(resolve => resolve(select(sql, parameters))),
    close: () => {
      database.close();
      return Promise.resolve();
    },
  };
}

function androidBase64(bytes: Uint8Array): string {
  return `${btoa(strFromU8(bytes, true))}\n`;
}
