import pLimit from 'p-limit';
import * as v from 'valibot';
import type { KeyValueStore } from '../services/KeyValueStore';
import { Observable, type Watchable } from './Observable';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.number(), value: v.unknown() }),
);

export interface StoredRecord<T> extends Watchable<T> {
  /** Shows the change at once. If it cannot be written, it is taken back and this rejects. */
  update(change: (current: T) => T): Promise<void>;
}

/**
 * The schema has a fallback for whatever is missing or damaged. Each record has its own format
 * version: the first migration turns format 1 into 2, and so on.
 */
export async function loadRecord<T>(
  keyValues: KeyValueStore,
  name: string,
  schema: v.GenericSchema<unknown, T>,
  migrations: readonly v.GenericSchema[] = [],
): Promise<StoredRecord<T>> {
  const formatVersion = 1 + migrations.length;
  const key = `whistlestop.${name}`;
  const envelope = v.safeParse(envelopeSchema, await keyValues.get(key));
  if (envelope.success && envelope.output.formatVersion > formatVersion) {
    // Reading on would drop what this version does not understand, and then save over it.
    throw new Error(`${key} was stored by a newer version of the app`);
  }
  let saved = v.parse(schema, envelope.success ? migrated(envelope.output, migrations) : undefined);
  const shown = new Observable(saved);
  const inTurn = pLimit(1);

  const write = async (value: T): Promise<void> => {
    try {
      await keyValues.set(key, JSON.stringify({ formatVersion, value }));
      saved = value;
    } catch (error) {
      if (shown.get() === value) {
        shown.set(saved);
      }
      throw error;
    }
  };

  return {
    get: shown.get,
    subscribe: shown.subscribe,
    update: change => {
      const value = change(shown.get());
      shown.set(value);
      return inTurn(() => write(value));
    },
  };
}

function migrated(
  { formatVersion, value }: v.InferOutput<typeof envelopeSchema>,
  migrations: readonly v.GenericSchema[],
): unknown {
  return migrations
    .slice(formatVersion - 1)
    .reduce((older, migration) => v.safeParse(migration, older).output, value);
}

/** A list in which a damaged item costs only itself. */
export function listOf<T>(itemSchema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T[]> {
  return v.pipe(
    v.fallback(v.array(v.fallback(v.nullable(itemSchema), null)), []),
    v.transform(items => items.filter(item => item !== null)),
  );
}
