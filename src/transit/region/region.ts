import * as v from 'valibot';

const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/, 'Expected a colour like #1a2b3c'));

/** `line` stands for the colour of the station's main line. */
const paintSchema = v.union([v.literal('line'), colorSchema]);

export const latitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const longitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

/** Safe as part of a file name or a URL. */
export const slugSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9][a-z0-9-]{0,63}$/, 'Expected lower-case letters, digits and hyphens'),
);

export const boundsSchema = v.object({
  south: latitudeSchema,
  west: longitudeSchema,
  north: latitudeSchema,
  east: longitudeSchema,
});

const signStyleSchema = v.object({
  background: paintSchema,
  /** Black or white takes its place where it would be hard to read. */
  text: colorSchema,
  capitals: v.boolean(),
  stripe: v.nullable(
    v.object({
      /** `rule` is a thin line just under the top edge. */
      place: v.picklist(['top', 'bottom', 'rule']),
      color: paintSchema,
    }),
  ),
  badge: v.picklist(['circle', 'ring', 'pill', 'rounded', 'square']),
});

export const regionSchema = v.object({
  id: slugSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  plannerSupported: v.boolean(),
  liveSupport: v.picklist(['live', 'timetableOnly', 'none']),
  alertsSupported: v.boolean(),
  signStyle: signStyleSchema,
  /** The notices that the data's licences ask for. */
  credits: v.array(v.string()),
});

export type SignStyle = v.InferOutput<typeof signStyleSchema>;
export type Region = v.InferOutput<typeof regionSchema>;
