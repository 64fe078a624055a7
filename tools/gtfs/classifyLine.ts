import { matchesWhole, type LineKind, type Mode } from '../../src/transit/modes';

/** A correction in a region's definition. Each condition that it sets must hold. */
export interface ModeRule {
  feed?: string;
  /** A regular expression for the whole `route_id`, short name or long name. */
  route?: string;
  routeType?: number;
  /** Columns of trips.txt, each with a regular expression for its whole value. */
  trip?: Record<string, string>;
  mode: Mode;
  vehicle?: Mode;
  replaces?: Mode;
}

/** What a feed says about one trip and its line. */
export interface LineFacts {
  feed: string;
  routeNames: readonly string[];
  routeType: number;
  tripColumn: (name: string) => string;
}

const RAIL_REPLACEMENT_BUS = 714;

const ROUTE_TYPES: { from: number; to: number; mode: Mode }[] = [
  { from: 0, to: 0, mode: 'tram' },
  { from: 1, to: 1, mode: 'subway' },
  { from: 2, to: 2, mode: 'regionalRail' },
  { from: 4, to: 4, mode: 'ferry' },
  { from: 5, to: 7, mode: 'cableCar' },
  { from: 12, to: 12, mode: 'subway' },
  { from: 100, to: 199, mode: 'regionalRail' },
  { from: 300, to: 399, mode: 'regionalRail' },
  { from: 400, to: 699, mode: 'subway' },
  { from: 900, to: 999, mode: 'tram' },
  { from: 1000, to: 1099, mode: 'ferry' },
  { from: 1200, to: 1299, mode: 'ferry' },
  { from: 1300, to: 1499, mode: 'cableCar' },
];

/** Decides a line's mode for boards, search and the planner alike. The first matching rule wins. */
export function classifyLine(facts: LineFacts, rules: readonly ModeRule[]): LineKind {
  const rule = rules.find(candidate => appliesTo(candidate, facts));
  if (rule) {
    return { mode: rule.mode, vehicle: rule.vehicle ?? rule.mode, replaces: rule.replaces ?? null };
  }
  const { routeType } = facts;
  const mode =
    ROUTE_TYPES.find(({ from, to }) => from <= routeType && routeType <= to)?.mode ?? 'bus';
  return {
    mode,
    vehicle: mode,
    replaces: routeType === RAIL_REPLACEMENT_BUS ? 'regionalRail' : null,
  };
}

function appliesTo({ feed, route, routeType, trip = {} }: ModeRule, facts: LineFacts): boolean {
  return (
    (feed === undefined || feed === facts.feed) &&
    (routeType === undefined || routeType === facts.routeType) &&
    (route === undefined || facts.routeNames.some(name => matchesWhole(route, name))) &&
    Object.entries(trip).every(([column, value]) => matchesWhole(value, facts.tripColumn(column)))
  );
}
