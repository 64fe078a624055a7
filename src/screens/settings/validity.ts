import { sortBy } from 'es-toolkit/array';
import type { CatalogEntry } from '../../api/catalog';
import { dayIn } from '../../storage/regions/updateRules';
import { dateText } from '../../transit/time/format';
import { parseDay, type Instant } from '../../transit/time/units';

export interface Validity {
  /** Until when every operator has a timetable. */
  summary: string;
  /** A sentence for each operator that ends before the package. */
  earlyEnds: string[];
  hasEnded: boolean;
}

export function validityOf(entry: CatalogEntry, now: Instant): Validity {
  const today = dayIn(entry, now);
  if (entry.lastDay < today) {
    return { summary: `Ended ${dayText(entry.lastDay)}`, earlyEnds: [], hasEnded: true };
  }
  const early = sortBy(entry.operators ?? [], ['lastDay']).filter(
    ({ lastDay }) => lastDay < entry.lastDay,
  );
  const firstEnd = (early[0] ?? entry).lastDay;
  const hasEnded = firstEnd < today;
  return {
    summary: hasEnded ? 'Partly ended' : `Valid to ${dayText(firstEnd)}`,
    earlyEnds: early.map(
      ({ name, lastDay }) =>
        `${name} timetable ${lastDay < today ? 'ended' : 'ends'} ${dayText(lastDay)}`,
    ),
    hasEnded,
  };
}

function dayText(isoDay: string): string {
  const day = parseDay(isoDay);
  return day === null ? isoDay : dateText(day);
}
