import * as v from 'valibot';
import { regionSchema } from '../../../src/transit/region/region';
import type { ModeRule } from '../../../tools/gtfs/classifyLine';
import type { RegionDefinition } from '../../../tools/region/definition';
import { sampleLiveSources } from '../../live/addresses';
import type { Service } from '../gtfs/network';

export const ALL_DAY: Service<never> = {
  days: 'daily',
  from: '00:00',
  until: '24:00',
  everyMinutes: 10,
};

/** Takes a real definition's flags and sign style, and none of its sources. */
export function tinyDefinition(real: unknown, modeRules: ModeRule[] = []): RegionDefinition {
  const region = v.parse(regionSchema, real);
  const id = `sample-${region.id}`;
  return {
    ...region,
    id,
    name: `${region.name} (sample)`,
    credits: ['The times in this sample are invented.'],
    feeds: [],
    modeRules,
    liveSources: sampleLiveSources(id, region.liveSupport === 'live'),
  };
}
