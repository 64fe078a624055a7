import * as v from 'valibot';
import { groupBy } from '../../transit/collections';
import type { FeedContext } from '../../transit/live/FeedContext';
import type { Notice } from '../../transit/live/notice';
import { gtfsIdOf } from '../../transit/timetable/ids';
import type { Route } from '../../transit/timetable/types';
import { squashed } from './efa';
import { listSchema, readJson, readRows, textSchema, utcTimeSchema } from './json';

const lineSchema = v.object({
  id: textSchema,
  number: textSchema,
  operator: v.nullish(v.object({ id: textSchema })),
});

const alertsSchema = v.object({ infos: v.object({ current: listSchema(v.unknown()) }) });

const infoSchema = v.object({
  id: v.string(),
  priority: textSchema,
  timestamps: v.object({
    validity: listSchema(
      v.object({ from: v.nullish(utcTimeSchema, null), to: v.nullish(utcTimeSchema, null) }),
    ),
  }),
  infoLinks: v.looseTuple([v.object({ title: textSchema, content: textSchema })]),
  affected: v.object({
    lines: listSchema(lineSchema),
    stops: listSchema(v.object({ id: v.string() })),
  }),
});

export async function readEfaAlerts(body: Uint8Array, context: FeedContext): Promise<Notice[]> {
  const { coverage, pacer } = context;
  const { infos } = await readJson(body, alertsSchema, pacer);
  const routesByName = groupBy(Array.from(coverage.keys()), route => squashed(route.shortName));

  return pacer.map(await readRows(infos.current, infoSchema, pacer), info => {
    const { lines, stops } = info.affected;
    const routes = lines.flatMap(line =>
      ofOperator(line, routesByName.get(squashed(line.number)) ?? []),
    );
    return {
      id: info.id,
      header: info.infoLinks[0].title,
      body: info.infoLinks[0].content,
      severity: /high/i.test(info.priority) ? 'warning' : 'info',
      shownDuring: info.timestamps.validity,
      selectors:
        lines.length > 0
          ? routes.map(route => ({ routeId: gtfsIdOf(route.id) }))
          : stops.map(stop => ({ stopId: stop.id })),
    };
  });
}

/**
 * Many towns have a line of the same number. Line `swr:16015` of operator `16` is in network `swr`,
 * and the timetable calls its agency `swr-16`. One network can have several agencies.
 */
function ofOperator(line: v.InferOutput<typeof lineSchema>, namesakes: Route[]): Route[] {
  const [network] = line.id.split(':');
  if (!network) {
    return namesakes;
  }
  const own = namesakes.filter(
    ({ agencyId }) => agencyId === `${network}-${line.operator?.id ?? ''}`,
  );
  return own.length > 0
    ? own
    : namesakes.filter(({ agencyId }) => (/^([a-z]+)-/.exec(agencyId)?.[1] ?? network) === network);
}
