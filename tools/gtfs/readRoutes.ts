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
    const routeType = row.integer('route_type');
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

function readColor(row: Row): string | null {
  const hex = row.text('route_color').replace(/^#/, '').toLowerCase();
  if (hex === '') {
    return null;
  }
  // A spreadsheet takes 006633 for a number and saves it as 6633.
  const padded = /^\d+$/.test(hex) ? hex.padStart(6, '0') : hex;
  return /^[0-9a-f]{6}$/.test(padded)
    ? `#${padded}`
    : row.refuse('route_color', 'a colour like 0039A6');
}
