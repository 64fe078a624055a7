import * as v from 'valibot';
import type { Coverage } from '../../transit/live/coverage';
import type { FeedContext } from '../../transit/live/FeedContext';
import type { Notice, Selector } from '../../transit/live/notice';
import { listSchema, parseLocalTime, readJson, textSchema } from './json';
import { selectLines } from './selectLines';

// Train service alerts from Singapore's Land Transport Authority.

const alertsSchema = v.object({
  value: v.object({
    Status: v.number(),
    AffectedSegments: listSchema(
      v.object({ Line: textSchema, Direction: textSchema, Stations: textSchema }),
    ),
    Message: listSchema(v.object({ Content: v.string(), CreatedDate: textSchema })),
  }),
});

const DISRUPTED = 2;

export async function readLtaAlerts(body: Uint8Array, context: FeedContext): Promise<Notice[]> {
  const { coverage, timetable, pacer } = context;
  const { value: report } = await readJson(body, alertsSchema, pacer);

  // A segment loses its stations once service has resumed.
  const segments = report.AffectedSegments.filter(segment => segment.Stations !== '').map(
    ({ Line, Direction, Stations }): Notice => ({
      id: `${Line} ${Direction} ${Stations}`,
      header: `${Line}: Service disrupted`,
      body: `Stations affected: ${Stations.split(',').join(', ')}`,
      severity: report.Status === DISRUPTED ? 'severe' : 'warning',
      shownDuring: [],
      selectors: selectLines(coverage, lineCode => lineCode === Line),
    }),
  );

  const messages = report.Message.filter(({ Content }) => !/^test\b/i.test(Content)).map(
    ({ Content, CreatedDate }): Notice => {
      const [header = '', ...rest] = Content.split('. ');
      return {
        id: `${CreatedDate} ${header}`,
        header,
        body: rest.join('. '),
        severity: report.Status === DISRUPTED ? 'warning' : 'info',
        shownDuring: [],
        appliesDuring: [{ from: parseLocalTime(timetable.info.zone, CreatedDate), to: null }],
        selectors: linesNamedIn(Content, coverage),
      };
    },
  );
  return [...segments, ...messages];
}

/** A message names its line only in its text. One that names none is for every line. */
function linesNamedIn(text: string, coverage: Coverage): Selector[] {
  const words = spaced(text);
  const named = selectLines(coverage, (lineCode, { shortName, longName }) =>
    [lineCode, shortName, longName].some(name => name !== '' && words.includes(spaced(name))),
  );
  return named.length > 0 ? named : selectLines(coverage, () => true);
}

function spaced(text: string): string {
  return ` ${text.toUpperCase().replace(/\W+/g, ' ').trim()} `;
}
