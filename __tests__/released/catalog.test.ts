import * as v from 'valibot';
import { silentReporter } from '../../tools/cli/Reporter';
import { regionOf } from '../../tools/region/definition';
import { definedRegionIds, loadDefinition } from '../../tools/region/loadDefinition';
import { tinyPackage } from '../support/tinyNetwork';

const matching = pattern => v.pipe(v.string(), v.regex(pattern));
const slug = matching(/^[a-z0-9][a-z0-9-]{0,63}$/);
const color = matching(/^#[0-9a-f]{6}$/);
const paint = v.union([v.literal('line'), color]);
const day = v.pipe(v.string(), v.isoDate());

/**
 * An entry for which version 1.0.0 keeps the rider's timetable and says "Update the app first".
 * It passes over any entry that it cannot read, and its riders would then never be told.
 */
const entryThatAsksForAnUpdate = v.object({
  id: slug,
  name: v.pipe(v.string(), v.nonEmpty()),
  plannerSupported: v.boolean(),
  liveSupport: v.picklist(['live', 'timetableOnly', 'none']),
  alertsSupported: v.boolean(),
  signStyle: v.object({
    background: paint,
    text: color,
    capitals: v.boolean(),
    stripe: v.nullable(v.object({ place: v.picklist(['top', 'bottom', 'rule']), color: paint })),
    badge: v.picklist(['circle', 'ring', 'pill', 'rounded', 'square']),
  }),
  credits: v.array(v.string()),
  bounds: v.object(v.entriesFromList(['south', 'west', 'north', 'east'], v.number())),
  formatVersion: v.pipe(v.number(), v.gtValue(1)),
  packageVersion: slug,
  packageSizeBytes: v.pipe(v.number(), v.minValue(1)),
  sha256: matching(/^[0-9a-f]{64}$/),
  firstDay: day,
  lastDay: day,
  startsAt: v.pipe(v.string(), v.isoTimestamp()),
});

test.each(definedRegionIds())("version 1.0.0 can read today's catalogue entry for %s", async id => {
  const definition = regionOf(await loadDefinition(id, silentReporter));
  const { entry } = await tinyPackage({ definition, trips: ['Red: A 08:00, B 08:10'] });
  expect(v.safeParse(entryThatAsksForAnUpdate, entry).issues).toBeUndefined();
});
