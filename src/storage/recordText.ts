import * as v from 'valibot';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.pipe(v.number(), v.minValue(1)), value: v.unknown() }),
);

export interface RecordFormat<T> {
  schema: v.GenericSchema<unknown, T>;
  /** The value before anything has been stored. */
  empty: NoInfer<T>;
  /** The first turns format 1 into 2, and so on. A new optional field needs none. */
  migrations?: readonly v.GenericSchema[];
}

/** A damaged record's value is whatever could still be read. */
type Reading<T> = { status: 'whole' | 'damaged'; value: T } | { status: 'newer' };

export function recordText<T>(value: T, format: RecordFormat<T>): string {
  return JSON.stringify({ formatVersion: versionOf(format), value });
}

export function readRecordText<T>(text: string | null, format: RecordFormat<T>): Reading<T> {
  const { schema, empty, migrations = [] } = format;
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    return { status: text === null ? 'whole' : 'damaged', value: empty };
  }
  const { formatVersion, value } = envelope.output;
  if (formatVersion > versionOf(format)) {
    return { status: 'newer' };
  }
  const migrated = migrations
    .slice(formatVersion - 1)
    .reduce((older, migration) => v.safeParse(migration, older).output, value);
  const parsed = v.safeParse(schema, migrated);
  return parsed.success
    ? { status: 'whole', value: parsed.output }
    : { status: 'damaged', value: salvage(migrated, format) };
}

/** In a list, a damaged item costs only itself. */
function salvage<T>(damaged: unknown, { schema, empty }: RecordFormat<T>): T {
  const wholeItems = Array.isArray(damaged) && damaged.filter(item => v.is(schema, [item]));
  const parsed = v.safeParse(schema, wholeItems);
  return parsed.success ? parsed.output : empty;
}

function versionOf({ migrations = [] }: RecordFormat<unknown>): number {
  return 1 + migrations.length;
}
