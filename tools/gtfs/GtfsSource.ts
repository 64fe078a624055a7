import { Readable } from 'node:stream';

/** Where a feed's tables come from. */
export interface GtfsSource {
  /** What messages call it, such as `subway.zip`. */
  label: string;
  has(table: string): boolean;
  open(table: string): AsyncIterable<Buffer>;
}

/** A feed that is held in memory, by table name. */
export function memorySource(label: string, tables: Record<string, string | Buffer>): GtfsSource {
  return {
    label,
    has: table => table in tables,
    open: table => Readable.from([Buffer.from(tables[table] ?? '')]),
  };
}
