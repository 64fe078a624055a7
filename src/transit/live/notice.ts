import { minBy } from 'es-toolkit/array';
import { DAY, type Instant } from '../time/units';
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
  /** When it is in force. With none, for as long as the feed has it. */
  shownDuring: Period[];
  /** When service is affected, where that differs. Riders are then told only during `shownDuring`. */
  appliesDuring?: Period[];
  /** Any one is enough. */
  selectors: Selector[];
}

const ALWAYS: Period = { from: null, to: null };

/** What starts within this time is listed, as upcoming. */
const UPCOMING_SECONDS = 7 * DAY;

/** The period to print on a notice, which is the current one or else the next. Null hides the notice. */
export function currentPeriod(notice: Notice, now: Instant): Period | null {
  const { shownDuring, appliesDuring = [] } = notice;
  const firstNotOver = (periods: readonly Period[]): Period | null =>
    minBy(
      periods.filter(({ to }) => to === null || now < to),
      ({ from }) => from ?? 0,
    ) ?? null;

  const shown = shownDuring.length === 0 ? ALWAYS : firstNotOver(shownDuring);
  if (!shown) {
    return null;
  }
  const wait = (shown.from ?? now) - now;
  if (appliesDuring.length > 0) {
    return wait <= 0 ? firstNotOver(appliesDuring) : null;
  }
  return wait <= UPCOMING_SECONDS ? shown : null;
}
