import * as v from 'valibot';
import type { Cancellation } from '../transit/live/cancellations';

export const cancellationSchema: v.GenericSchema<Cancellation> = v.object({
  routeId: v.string(),
  runId: v.string(),
  isDeleted: v.boolean(),
  endsAt: v.number(),
});
