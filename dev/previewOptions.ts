import * as v from 'valibot';
import { latitudeSchema, longitudeSchema } from '../src/transit/region/region';
import { parseInstant } from '../src/transit/time/units';
import { UNITS } from '../src/wording/distances';

const optionsSchema = v.object({
  at: v.optional(
    v.pipe(
      v.string(),
      v.transform(text => text.split(',').map(Number)),
      v.transform(([lat = NaN, lon = NaN]) => ({ lat, lon })),
      v.object({ lat: latitudeSchema, lon: longitudeSchema }),
    ),
  ),
  time: v.optional(
    v.pipe(
      v.string(),
      // An address turns the plus of an offset into a space.
      v.transform(text => parseInstant(text.replace(/(T\S+) /, '$1+'))),
      v.integer('Expected a time like 2026-10-07T08:00-04:00'),
    ),
  ),
  offline: v.optional(v.string()),
  location: v.optional(v.picklist(['denied', 'nofix'])),
  notifications: v.optional(v.picklist(['denied', 'inexact'])),
  clock: v.optional(v.picklist(['12', '24'])),
  units: v.optional(v.picklist(UNITS), 'kilometres'),
});

/** What the preview's address sets, or a sentence on what is wrong with it. */
export function readPreviewOptions(search: string): v.InferOutput<typeof optionsSchema> | string {
  const result = v.safeParse(optionsSchema, Object.fromEntries(new URLSearchParams(search)));
  return result.success ? result.output : v.summarize(result.issues);
}
