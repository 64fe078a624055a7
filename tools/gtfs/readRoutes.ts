import { range } from 'es-toolkit/math';
import { getOrCreate } from '../../src/transit/collections';
import { matchesWhole } from '../../src/transit/modes';
import type { Route } from '../../src/transit/timetable/types';
import { classifyLine, type ModeRule } from './classifyLine';
import type { FeedTables } from './FeedTables';
import { oncePerKey } from './oncePerKey';
import type { Agency } from './readAgency';
import type { Translations } from './readTranslations';
import type { Row } from './Row';

export interface FeedLine {
  isDropped: boolean;
  /** A line's kind can depend on the trip, as with buses that replace some of its trains. */
  routeFor(trip: Row): Route;
}

interface RouteContext {
  agency: Agency;
  translations: Translations;
  modeRules: readonly ModeRule[];
  dropRoutes: string | undefined;
}

const BUS = 3;
/** Those of the GTFS reference, then the extended ones from 100 to 1799. */
const DEFINED_ROUTE_TYPES = new Set([0, 1, 2, 3, 4, 5, 6, 7, 11, 12, ...range(100, 1800)]);

export async function readRoutes(
  tables: FeedTables,
  { agency, translations, modeRules, dropRoutes }: RouteContext,
): Promise<Map<string, FeedLine>> {
  const lines = new Map<string, FeedLine>();
  const readLine = oncePerKey(['route_id'], row => {
    const id = row.id('route_id');
    const shortName = row.label('route_short_name');
    const longName = row.label('route_long_name');
    const routeNames = [id, shortName, longName];
    const routeType = readRouteType(row);
    const details = {
      id: tables.id(id),
      agencyId: row.text('agency_id') || agency.id,
      routeType,
      shortName: shortName || longName ? shortName : id,
      longName: translations.english('route_long_name', id, longName),
      color: readColor(row),
    };

    const routesByKind = new Map<string, Route>();
    lines.set(id, {
      isDropped:
        dropRoutes !== undefined && routeNames.some(name => matchesWhole(dropRoutes, name)),
      routeFor: trip => {
        const tripColumn = (column: string): string => trip.text(column);
        const kind = classifyLine(
          { feed: tables.name, routeNames, routeType, tripColumn },
          modeRules,
        );
        return getOrCreate(routesByKind, JSON.stringify(kind), () => ({ ...details, ...kind }));
      },
    });
  });
  await tables.read('routes.txt', ['route_id', 'route_type'], readLine);
  return lines;
}

function readRouteType(row: Row): number {
  const outcome = 'the line is a bus unless a mode rule says otherwise';
  const routeType = row.attempt(() => row.integer('route_type'), outcome) ?? BUS;
  if (!DEFINED_ROUTE_TYPES.has(routeType)) {
    row.warn('route_type', `is not one that GTFS defines, so ${outcome}`);
  }
  return routeType;
}

function readColor(row: Row): string | null {
  const hex = row.text('route_color').replace(/^#/, '').toLowerCase();
  if (hex === '') {
    return null;
  }
  // A spreadsheet takes 006633 for a number and saves it as 6633.
  const padded = /^\d+$/.test(hex) ? hex.padStart(6, '0') : hex;
  if (!/^[0-9a-f]{6}$/.test(padded)) {
    row.warn('route_color', 'is not a colour like 0039A6, so the line has none');
    return null;
  }
  return `#${padded}`;
}
