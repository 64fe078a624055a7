import { DecodeUTF8 } from 'fflate';
import * as v from 'valibot';
import type { Pacer } from '../../transit/Pacer';
import { DAY, parseInstant, type Instant } from '../../transit/time/units';
import { instantAt, type TimeZone } from '../../transit/time/zone';

/** Hermes has no native decoder, so a large answer is turned into text a piece at a time. */
const BYTES_PER_BREATH = 32_768;

export async function readJson<T>(
  body: Uint8Array,
  schema: v.GenericSchema<unknown, T>,
  pacer: Pacer,
): Promise<T> {
  const pieces: string[] = [];
  const decoder = new DecodeUTF8(piece => pieces.push(piece));
  for (let start = 0; start < body.length; start += BYTES_PER_BREATH) {
    const end = start + BYTES_PER_BREATH;
    decoder.push(body.subarray(start, end), end >= body.length);
    await pacer.yieldIfDue();
  }
  // Trimming also drops a byte-order mark.
  return v.parse(schema, JSON.parse(pieces.join('').trim()), { abortEarly: true });
}

/** One odd row does not spoil a list, but a list with no sound row is garbled. */
export async function readRows<T>(
  rows: readonly unknown[],
  schema: v.GenericSchema<unknown, T>,
  pacer: Pacer,
): Promise<T[]> {
  const results = await pacer.map(rows, row => v.safeParse(schema, row, { abortEarly: true }));
  const sound = results.flatMap(result => (result.success ? [result.output] : []));
  if (sound.length === 0 && rows.length > 0) {
    throw new Error('No row has the expected shape');
  }
  return sound;
}

/** Operators leave an empty list out, or write null for it. */
export function listSchema<T>(item: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T[]> {
  return v.nullish(v.array(item), []);
}

export const textSchema = v.nullish(v.string(), '');

export const utcTimeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(parseInstant),
  v.integer(),
);

/** Reads `2027-01-08 08:05:00`, as the region's clocks show it. */
export function parseLocalTime(zone: TimeZone, text: string): Instant | null {
  const [, date, time] = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d:\d\d)/.exec(text) ?? [];
  const asIfUtc = date && time ? parseInstant(`${date}T${time}Z`) : NaN;
  return asIfUtc > 0 ? instantAt(zone, Math.floor(asIfUtc / DAY), asIfUtc % DAY) : null;
}
