import { uniq } from 'es-toolkit/array';
import type { LimitFunction } from 'p-limit';
import type { HttpRequest } from '../../services/Http';
import { getOrCreate } from '../../transit/collections';
import type { FeedContext } from '../../transit/live/FeedContext';
import { currentPeriod, type Notice, type Selector } from '../../transit/live/notice';
import { routeSelector } from '../../transit/live/selectRoutes';
import type { ServiceAlert } from '../../transit/live/types';
import type { Instant } from '../../transit/time/units';
import { feedOf, qualifiedId } from '../../transit/timetable/ids';
import type { Route } from '../../transit/timetable/types';
import type { LiveAlerts } from '../LiveFeed';
import { Endpoint, type LiveServices } from './Endpoint';
import { ALERT_READERS } from './formats';
import { plainText } from './plainText';

type Wording = Pick<ServiceAlert, 'header' | 'body'>;
type Reach = Pick<ServiceAlert, 'routeIds' | 'stopIds'>;

/** One address of alerts, with its last good answer. */
export class AlertFeed {
  private readonly endpoint: Endpoint;
  private notices: Notice[] = [];
  private wordings = new Map<Notice, Wording>();

  constructor(
    private readonly context: FeedContext,
    request: HttpRequest,
    private readonly services: LiveServices,
    private readonly queue: LimitFunction,
  ) {
    const receive = (body: Uint8Array, fetchedAt: Instant): Promise<void> =>
      queue(() => this.receive(body, fetchedAt));
    this.endpoint = new Endpoint(services, request, receive, context.source.refreshSeconds);
  }

  covers(route: Route): boolean {
    return this.context.coverage.has(route);
  }

  async get(routeIds: ReadonlySet<string>): Promise<LiveAlerts> {
    const routes = Array.from(this.context.coverage.keys()).filter(({ id }) => routeIds.has(id));
    if (routes.length === 0 && !this.isForEveryone()) {
      return { alerts: [], unansweredRouteIds: [], isWhole: true };
    }
    const trouble = await this.endpoint.refresh();
    return {
      alerts: await this.queue(() => this.alertsFor(trouble ? [] : routes)),
      unansweredRouteIds: trouble ? routes.map(route => route.id) : [],
      isWhole: !trouble,
    };
  }

  /** Nobody can follow a line that the package lacks, so its alerts go to all of a region's riders. */
  private isForEveryone(): boolean {
    return this.context.source.feeds.length === 0;
  }

  private async receive(body: Uint8Array, fetchedAt: Instant): Promise<void> {
    this.notices = await ALERT_READERS[this.context.source.format](body, this.context, fetchedAt);
    this.wordings = new Map();
  }

  private async alertsFor(routes: readonly Route[]): Promise<ServiceAlert[]> {
    const { source, timetable, pacer } = this.context;
    const now = this.services.clock.now();
    const current = this.notices.flatMap(notice => {
      const period = currentPeriod(notice, now);
      return period ? [{ notice, period }] : [];
    });
    const selectors = current.flatMap(({ notice }) => notice.selectors);
    const routesOf = await routeSelector(this.context, routes, selectors, now);

    const alerts: ServiceAlert[] = [];
    for (const { notice, period } of current) {
      const reach = reachOf(notice, routesOf);
      if (reach.routeIds.length > 0 || this.isForEveryone()) {
        alerts.push({
          id: qualifiedId(source.feeds[0] ?? source.format, notice.id),
          regionId: timetable.info.region.id,
          ...reach,
          ...getOrCreate(this.wordings, notice, () => wordingOf(notice)),
          severity: notice.severity,
          activeFrom: period.from ?? this.endpoint.heardAt,
          hasNoStart: period.from === null,
          activeTo: period.to,
          fetchedAt: this.endpoint.heardAt,
        });
      }
      await pacer.yieldIfDue();
    }
    return alerts.filter(alert => alert.header !== '');
  }
}

/** An alert has stops only when it is about nothing more than those. */
function reachOf({ selectors }: Notice, routesOf: (selector: Selector) => readonly Route[]): Reach {
  const targets = selectors.flatMap(selector =>
    routesOf(selector).map(({ id }) => ({
      routeId: id,
      stopId: selector.stopId === undefined ? null : qualifiedId(feedOf(id), selector.stopId),
    })),
  );
  const stopIds = targets.flatMap(({ stopId }) => stopId ?? []);
  return {
    routeIds: uniq(targets.map(({ routeId }) => routeId)),
    stopIds: stopIds.length === targets.length ? uniq(stopIds) : [],
  };
}

/** Some operators leave the header out, and some repeat it as the body. */
function wordingOf(notice: Notice): Wording {
  const body = plainText(notice.body);
  const header = plainText(notice.header) || body;
  return { header, body: body === header ? '' : body };
}
