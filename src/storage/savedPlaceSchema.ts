import * as v from 'valibot';
import type { SavedPlace } from '../transit/saved/places';
import { placeFields } from './recordSchemas';

const place = v.object(placeFields);

export const savedPlaceSchema: v.GenericSchema<SavedPlace> = v.object({
  regionId: v.string(),
  label: v.string(),
  place: v.object({ ...place.entries, stops: v.optional(v.array(v.omit(place, ['name']))) }),
});
