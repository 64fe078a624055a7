import { minBy, uniqBy } from 'es-toolkit/array';
import { getOrCreate, groupBy, itemAt } from '../../src/transit/collections';
import { metresBetween, type Position } from '../../src/transit/geo';
import type { House } from '../../src/transit/search/SearchIndex';
import type { OsmData, OsmWay, Tags } from '../osm/types';
import { addressesOf, type MappedAddress } from './addresses';
import { circleAround, namesIn } from './features';
import { clustersOf, Footprint, type Cluster } from './Footprint';
import { housesAt } from './houses';
import { streetImportance } from './importance';
import { spellingKey } from './wordForms';

export interface Street extends Position {
  names: string[];
  importance: number;
  ways: OsmWay[];
  /** By rising number. */
  houses: House[];
}

interface Draft {
  names: string[];
  ways: OsmWay[];
  addresses: MappedAddress[];
  footprint: Footprint;
}

const STREET_HIGHWAYS =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian|service|busway)$/;

const MAX_ADDRESSES_OF_A_SLIP = 2;

/** A street is the ways and addresses of one name that lie together. */
export function collectStreets(osm: OsmData): Street[] {
  const drafts = draftsFrom(osm.ways(['name']));
  const strays = attach(addressesOf(osm), drafts);
  const keyed = drafts.map(({ names: [name = ''], footprint }) => ({
    key: spellingKey(name),
    footprint,
  }));
  // Addresses may name a wharf, an island or a footpath, or use a name that the map has dropped.
  const ofStrays = [...groupBy(strays, ({ street }) => spellingKey(street)).values()]
    .flatMap(namesakes => clustersOf(namesakes, address => [address]))
    .filter(cluster => !isSlip(cluster, keyed))
    .map(({ items, footprint }) => {
      const names = namesIn({ name: itemAt(items, 0).street });
      return { names, ways: [], addresses: items, footprint };
    });
  return [...drafts, ...ofStrays].filter(({ names }) => names.length > 0).map(toStreet);
}

function draftsFrom(ways: Iterable<OsmWay>): Draft[] {
  const byName = new Map<string, OsmWay[]>();
  for (const way of ways) {
    if (isStreet(way.tags)) {
      getOrCreate(byName, spellingKey(way.tags.name ?? ''), (): OsmWay[] => []).push(way);
    }
  }
  return [...byName.values()]
    .flatMap(namesakes => clustersOf(namesakes, way => way.nodes()))
    .map(({ items, footprint }) => {
      const names = items.flatMap(way => namesIn(way.tags));
      return { names: uniqBy(names, spellingKey), ways: items, addresses: [], footprint };
    });
}

function isStreet({ name, highway = '' }: Tags): boolean {
  return name !== undefined && STREET_HIGHWAYS.test(highway);
}

/** Gives each address to the street beside it that has its name, and returns those that have none. */
function attach(addresses: readonly MappedAddress[], drafts: readonly Draft[]): MappedAddress[] {
  const named = drafts
    .flatMap(draft => draft.names.map((name, rank) => ({ draft, name, rank })))
    .sort((a, b) => a.rank - b.rank);
  const byName = groupBy(named, ({ name }) => spellingKey(name));

  const strays: MappedAddress[] = [];
  groupBy(addresses, ({ street }) => street).forEach((onStreet, name) => {
    const namesakes = byName.get(spellingKey(name)) ?? [];
    for (const address of onStreet) {
      const spot = new Footprint([address]);
      const home = namesakes.find(({ draft }) => draft.footprint.touches(spot));
      (home?.draft.addresses ?? strays).push(address);
    }
  });
  return strays;
}

/** A few addresses on "Amsterdam" or "5th Avenue, Suite 506", beside the real street, are no street. */
function isSlip(
  { items, footprint }: Cluster<MappedAddress>,
  streets: readonly { key: string; footprint: Footprint }[],
): boolean {
  const key = spellingKey(itemAt(items, 0).street);
  const isAlike = (other: string): boolean => other.startsWith(key) || key.startsWith(other);
  return (
    items.length <= MAX_ADDRESSES_OF_A_SLIP &&
    streets.some(street => isAlike(street.key) && street.footprint.touches(footprint))
  );
}

function toStreet({ names, ways, addresses }: Draft): Street {
  const line: Position[] = ways.length > 0 ? ways.flatMap(way => way.nodes()) : addresses;
  const circle = circleAround(line);
  const { lat, lon } = minBy(line, position => metresBetween(position, circle)) ?? circle;
  const importance = streetImportance(2 * circle.radiusMetres);
  return { names, lat, lon, importance, ways, houses: housesAt(addresses) };
}
