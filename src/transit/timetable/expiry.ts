import { minBy } from '../collections';
import { dateText } from '../time/format';
import type { Instant } from '../time/units';
import { localDay } from '../time/zone';
import type { TimetableInfo } from './types';

const WARN_DAYS_AHEAD = 7;

export interface TimetableWarning {
  text: string;
  /** True when the package has nothing at all for today. */
  isUnusable: boolean;
}

/** Says when a timetable is running out, so that missing data never looks like missing trains. */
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

  const endsEarly = minBy(
    feeds.filter(feed => feed.lastDay < lastDay),
    feed => feed.lastDay,
  );
  const end = endsEarly?.lastDay ?? lastDay;
  if (end - today > WARN_DAYS_AHEAD) {
    return null;
  }
  const subject = endsEarly ? `${endsEarly.operator} timetable` : 'Timetable';
  return {
    text: `${subject} ${end < today ? 'ended' : 'ends'} ${dateText(end)}`,
    isUnusable: false,
  };
}
