import * as v from 'valibot';

export const liveSourceSchema = v.strictObject({
  url: v.pipe(v.string(), v.url()),
});

/** One address that an operator publishes live times or alerts at. */
export type LiveSource = v.InferOutput<typeof liveSourceSchema>;
