import { uniqBy } from 'es-toolkit/array';
import { dateText } from '../time/format';
import type { Day, Instant } from '../time/units';
import { localDay } from '../time/zone';
import type { FeedInfo, TimetableInfo } from './types';

const WARN_DAYS_AHEAD = 7;

export interface TimetableWarning {
  text: string;
  /** True when the package has nothing at all for today. */
  isUnusable: boolean;
}

/** Says when a timetable starts or runs out, so that missing data never looks like missing trains. */
export function timetableWarning(
  { zone, firstDay, lastDay, feeds }: TimetableInfo,
  now: Instant,
): TimetableWarning | null {
  const today = localDay(zone, now);
  if (today > lastDay) {
    return { text: `Timetable ended ${dateText(lastDay)}`, isUnusable: true };
  }
  if (today < firstDay) {
    return { text: `Timetable starts ${dateText(firstDay)}`, isUnusable: true };
  }

  const sentences = [...startsAhead(feeds, today), ...endsNear(feeds, lastDay, today)];
  return sentences.length > 0 ? { text: sentences.join('. '), isUnusable: false } : null;
}

function startsAhead(feeds: readonly FeedInfo[], today: Day): string[] {
  const latestFirst = feeds
    .filter(feed => feed.firstDay > today)
    .sort((a, b) => b.firstDay - a.firstDay);
  return uniqBy(latestFirst, feed => feed.operator).map(
    feed => `${feed.operator} timetable starts ${dateText(feed.firstDay)}`,
  );
}

function endsNear(feeds: readonly FeedInfo[], lastDay: Day, today: Day): string[] {
  const earlyEnds = feeds
    .filter(feed => feed.lastDay < lastDay)
    .map(feed => ({ subject: `${feed.operator} timetable`, end: feed.lastDay }))
    .sort((a, b) => a.end - b.end);
  // All that are near, or one that ended long ago would hide the others.
  return uniqBy([...earlyEnds, { subject: 'Timetable', end: lastDay }], ({ subject }) => subject)
    .filter(({ end }) => end - today <= WARN_DAYS_AHEAD)
    .map(({ subject, end }) => `${subject} ${end < today ? 'ended' : 'ends'} ${dateText(end)}`);
}
