import pLimit from 'p-limit';
import type { KeyValueStore } from '../services/KeyValueStore';
import { Observable, type Watchable } from './Observable';
import { readRecordText, recordText, type RecordFormat } from './recordText';

export interface RecordDefinition<T> extends RecordFormat<T> {
  /** Completes "Your ...", to tell the rider of damage. Left out if damage costs them nothing. */
  title?: string;
  /** A cache can be fetched again, so whatever cannot be read of it is dropped. */
  isCache?: boolean;
}

export interface StoredRecord<T> extends Watchable<T> {
  /** Whether some of it could not be read when it was loaded. */
  wasDamaged: boolean;
  /** Shows the change at once. If it cannot be written, it is taken back and this rejects. */
  update(change: (current: T) => T): Promise<void>;
  /** Shows the empty value at once and writes nothing. Resolves when earlier writes are over. */
  reset(): Promise<void>;
}

/** Reading on would drop what this version does not understand, and then save over it. */
export class NewerRecordError extends Error {}

export async function loadRecord<T>(
  keyValues: KeyValueStore,
  name: string,
  definition: RecordDefinition<T>,
): Promise<StoredRecord<T>> {
  const { empty, isCache } = definition;
  const key = `whistlestop.${name}`;
  const text = await (isCache ? keyValues.get(key).catch(() => null) : keyValues.get(key));
  const reading = readRecordText(text, definition);
  if (reading.status === 'newer' && !isCache) {
    throw new NewerRecordError(`${key} was stored by a newer version of the app`);
  }

  const wasDamaged = reading.status === 'damaged' && !isCache;
  let textToKeep = wasDamaged ? text : null;
  let saved = reading.status === 'newer' ? empty : reading.value;
  const shown = new Observable(saved);
  const inTurn = pLimit(1);

  const write = async (value: T): Promise<void> => {
    try {
      if (textToKeep !== null) {
        await keepAside(keyValues, key, textToKeep);
        textToKeep = null;
      }
      await keyValues.set(key, recordText(value, definition));
      saved = value;
    } catch (error) {
      if (shown.get() === value) {
        shown.set(saved);
      }
      throw error;
    }
  };

  return {
    wasDamaged,
    get: shown.get,
    subscribe: shown.subscribe,
    update: change => {
      const value = change(shown.get());
      shown.set(value);
      return inTurn(() => write(value));
    },
    reset: () => {
      shown.set(empty);
      return inTurn(() => {
        saved = empty;
        textToKeep = null;
      });
    },
  };
}

/** Adds a line to the damaged texts of a record, so that saving over it destroys nothing. */
async function keepAside(keyValues: KeyValueStore, key: string, text: string): Promise<void> {
  const asideKey = `${key}.damaged`;
  const earlier = await keyValues.get(asideKey);
  await keyValues.set(asideKey, earlier === null ? text : `${earlier}\n${text}`);
}
