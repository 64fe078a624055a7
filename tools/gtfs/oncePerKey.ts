import { lastOf } from '../../src/transit/collections';
import type { Row, RowVisitor } from './Row';

/** Visits only the first row of each key. A later one is reported if it says something else. */
export function oncePerKey(keyColumns: readonly string[], visit: RowVisitor): RowVisitor {
  const firstRows = new Map<string, Row>();
  const scope = keyColumns.slice(0, -1).map(column => ` for its ${column}`);
  return row => {
    const key = keyColumns.map(column => row.id(column)).join('\n');
    const first = firstRows.get(key);
    if (!first) {
      visit(row);
      firstRows.set(key, row);
    } else if (!row.equals(first)) {
      const remark = `is repeated${scope.join('')} with other values, so only its first row counts`;
      row.warn(lastOf(keyColumns), remark);
    }
  };
}
