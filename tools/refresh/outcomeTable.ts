import { itemAt } from '../../src/transit/collections';
import type { Outcome } from './refreshRegion';

const HEADER = ['Region', 'Result', 'Valid to', 'Why'];

/** A row for each region, and one more for each further remark. */
export function outcomeTable(outcomes: readonly Outcome[]): string {
  const rows = [
    HEADER,
    ...outcomes.flatMap(
      ({ id, result, validTo = 'no package', remarks: [first = '', ...rest] }) => [
        [id, result, validTo, first],
        ...rest.map(remark => ['', '', '', remark]),
      ],
    ),
  ];
  const widths = HEADER.map((_, column) =>
    Math.max(...rows.map(row => itemAt(row, column).length)),
  );
  return rows
    .map(row => row.map((cell, column) => cell.padEnd(itemAt(widths, column))).join('  '))
    .map(line => line.trimEnd())
    .join('\n');
}
