import { quote } from '../cli/InputError';
import type { Row, RowVisitor } from './Row';

/** Passes over a row that is listed twice, and refuses two different rows with one key. */
export function oncePerKey(keyColumns: readonly string[], visit: RowVisitor): RowVisitor {
  const firstRows = new Map<string, Row>();
  return row => {
    const key = keyColumns.map(column => row.id(column)).join('\n');
    const first = firstRows.get(key);
    if (!first) {
      firstRows.set(key, row);
      visit(row);
    } else if (!row.equals(first)) {
      const cells = keyColumns.map(column => `${column} ${quote(row.text(column))}`);
      throw row.fault(`has the ${cells.join(' and ')} of line ${first.line}, with other values`);
    }
  };
}
