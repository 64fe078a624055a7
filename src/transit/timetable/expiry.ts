import { uniqBy } from 'es-toolkit/array';
import { dateText } from '../time/format';
import type { Day, Instant } from '../time/units';
import { localDay } from '../time/zone';
import { feedOf } from './ids';
import type { FeedInfo, Route, TimetableInfo } from './types';

const WARN_DAYS_AHEAD = 7;

export interface TimetableWarning {
  text: string;
  /** True when the package has nothing at all for the day of travel. */
  isUnusable: boolean;
}

interface End {
  subject: string;
  day: Day;
}

/** Says when a timetable starts or runs out, so that missing data never looks like missing trains. */
export function timetableWarning(
  { zone, firstDay, lastDay, feeds }: TimetableInfo,
  now: Instant,
  travelAt = now,
): TimetableWarning | null {
  const today = localDay(zone, now);
  const travelDay = localDay(zone, travelAt);
  if (travelDay > lastDay) {
    return { text: endText({ subject: 'Timetable', day: lastDay }, today), isUnusable: true };
  }
  if (travelDay < firstDay) {
    return { text: `Timetable starts ${dateText(firstDay)}`, isUnusable: true };
  }

  // Every end that is near or past is named, so that an old one does not hide the others.
  const early = earlyEnds(feeds, lastDay);
  const last = { subject: early.length > 0 ? 'The rest' : 'Timetable', day: lastDay };
  const ends = [...early, last].filter(({ day }) => day - travelDay <= WARN_DAYS_AHEAD);
  const sentences = [...startsAhead(feeds, travelDay), ...ends.map(end => endText(end, today))];
  return sentences.length > 0 ? { text: sentences.join('. '), isUnusable: false } : null;
}

/** Why some of these lines have no times today, or null if all their operators cover the day. */
export function missingTimetables(
  { zone, lastDay, feeds }: TimetableInfo,
  routes: readonly Pick<Route, 'id'>[],
  now: Instant,
): string | null {
  const today = localDay(zone, now);
  const theirs = feeds.filter(({ name }) => routes.some(({ id }) => feedOf(id) === name));
  const ended = theirs.filter(feed => feed.lastDay < today);
  const ends = earlyEnds(ended, lastDay).map(end => endText(end, today));
  const sentences = [...startsAhead(theirs, today), ...ends];
  return sentences.length > 0 ? sentences.join('. ') : null;
}

function startsAhead(feeds: readonly FeedInfo[], today: Day): string[] {
  const latestFirst = feeds
    .filter(feed => feed.firstDay > today)
    .sort((a, b) => b.firstDay - a.firstDay);
  return uniqBy(latestFirst, feed => feed.operator).map(
    feed => `${feed.operator} timetable starts ${dateText(feed.firstDay)}`,
  );
}

/** The operators that end before the package, earliest first. */
function earlyEnds(feeds: readonly FeedInfo[], lastDay: Day): End[] {
  const ends = feeds
    .filter(feed => feed.lastDay < lastDay)
    .map(feed => ({ subject: `${feed.operator} timetable`, day: feed.lastDay }))
    .sort((a, b) => a.day - b.day);
  return uniqBy(ends, ({ subject }) => subject);
}

function endText({ subject, day }: End, today: Day): string {
  return `${subject} ${day < today ? 'ended' : 'ends'} ${dateText(day)}`;
}
