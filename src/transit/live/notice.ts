import { minBy } from 'es-toolkit/array';
import type { Instant } from '../time/units';
import type { ServiceAlert } from './types';

/** The start is included and the end is not. Null is an open end. */
export interface Period {
  from: Instant | null;
  to: Instant | null;
}

/** What a notice is about, in the feed's own ids. All that is set must hold. */
export interface Selector {
  agencyId?: string;
  routeId?: string;
  routeType?: number;
  tripId?: string;
  stopId?: string;
}

/** An alert as its operator published it. */
export interface Notice {
  id: string;
  /** These two may hold HTML. */
  header: string;
  body: string;
  severity: ServiceAlert['severity'];
  /** When riders are told. With none, for as long as the feed has it. */
  shownDuring: Period[];
  /** When service is affected, where that differs. */
  appliesDuring?: Period[];
  /** Any one is enough. */
  selectors: Selector[];
}

const ALWAYS: Period = { from: null, to: null };

/** The period to print on a notice, or null when it is not to be shown now. */
export function currentPeriod(notice: Notice, now: Instant): Period | null {
  const { shownDuring, appliesDuring = [] } = notice;
  const hasNotEnded = ({ to }: Period): boolean => to === null || now < to;
  const shown =
    shownDuring.length === 0
      ? ALWAYS
      : shownDuring.find(period => (period.from ?? now) <= now && hasNotEnded(period));
  if (shown && appliesDuring.length > 0) {
    return minBy(appliesDuring.filter(hasNotEnded), ({ from }) => from ?? 0) ?? null;
  }
  return shown ?? null;
}
