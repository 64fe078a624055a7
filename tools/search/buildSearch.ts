import { minBy, sortBy } from 'es-toolkit/array';
import { itemAt } from '../../src/transit/collections';
import { metresBetween, type Position } from '../../src/transit/geo';
import type { Area } from '../../src/transit/search/Areas';
import { gridColumns } from '../../src/transit/search/grid';
import { ENTRY_KINDS, type EntryKind } from '../../src/transit/search/kinds';
import type { Corner, Entries, House } from '../../src/transit/search/SearchIndex';
import { toColumn } from '../../src/transit/timetable/columns';
import type { Route } from '../../src/transit/timetable/types';
import type { OsmData } from '../osm/types';
import type { BuiltStation } from '../package/stations';
import { collectAreas } from './collectAreas';
import { collectCorners } from './collectCorners';
import { collectPlaces, type ListedPlace, type MappedPlace } from './collectPlaces';
import { collectStreets, type Street } from './collectStreets';
import { featuresOf } from './features';
import { stationImportance } from './importance';
import { withoutDirection } from './wordForms';
import { buildWordPages, mainWords, type NamedEntry, type WordPages } from './wordPages';

export interface SearchSources {
  stations: readonly BuiltStation[];
  routes: readonly Route[];
  osm: OsmData;
  places: readonly ListedPlace[];
}

/** Everything that search reads from a package. */
export interface SearchContents extends WordPages {
  entries: Entries;
  /** By entry. Stations' are empty, since the timetable has them. */
  names: string[];
  areas: Area[];
  /** By the street's entry. */
  houses: Map<number, House[]>;
  corners: Corner[];
}

interface Entry extends NamedEntry, Position {
  kind: EntryKind;
  street?: Street;
}

export function buildSearch({ stations, routes, osm, places }: SearchSources): SearchContents {
  const entries = [
    ...stations.map(station => stationEntry(station, routes)),
    ...byName(collectStreets(osm)).flatMap(streetEntries),
    ...byName(collectPlaces(featuresOf(osm, ['name']), places)).flatMap(place =>
      placeEntries(place, stations),
    ),
  ];
  const streets = new Map(
    entries.flatMap(({ street }, index) => (street ? [[index, street] as const] : [])),
  );
  return {
    ...buildWordPages(entries),
    entries: {
      ...gridColumns(entries),
      kinds: toColumn(entries.map(({ kind }) => ENTRY_KINDS.indexOf(kind))),
      importance: toColumn(entries.map(entry => entry.importance)),
      wordCounts: toColumn(entries.map(({ names: [name = ''] }) => mainWords(name).length)),
    },
    names: entries.map(({ kind, names }) => (kind === 'station' ? '' : itemAt(names, 0))),
    areas: collectAreas(osm),
    houses: new Map([...streets].map(([entry, { houses }]) => [entry, houses])),
    corners: collectCorners(streets),
  };
}

/** Namesakes then share a row of names, and the gaps between a word's entries are small. */
function byName<T extends { names: string[] }>(things: readonly T[]): T[] {
  return sortBy(things, [({ names }) => names[0]]);
}

function stationEntry(station: BuiltStation, routes: readonly Route[]): Entry {
  // Feeds list timing points on bridges and in tunnels as stops where nobody gets on or off.
  const isServed = station.dailyCalls > 0;
  return {
    kind: 'station',
    lat: station.lat,
    lon: station.lon,
    names: isServed ? [station.name, ...station.otherNames] : [],
    keywords: [],
    codes: isServed ? station.codes : [],
    importance: stationImportance(station, routes),
  };
}

function streetEntries(street: Street): Entry[] {
  const { lat, lon, importance } = street;
  const names = [...street.names, ...withoutDirection(itemAt(street.names, 0))];
  return onePerName({ kind: 'street', lat, lon, importance, names, keywords: [], street });
}

function placeEntries(place: MappedPlace, stations: readonly Position[]): Entry[] {
  const { lat, lon } = place.kind === 'airport' ? wayInto(place, stations) : place;
  return onePerName({ ...place, lat, lon, keywords: place.commonNouns });
}

/** The middle of an airport is a runway, so it lies at its innermost station instead. */
function wayInto(airport: MappedPlace, stations: readonly Position[]): Position {
  const inside = stations.filter(station => metresBetween(airport, station) < airport.radiusMetres);
  return minBy(inside, station => metresBetween(airport, station)) ?? airport;
}

/** Each name ranks by itself. The first also has the others' words, for text that mixes two names. */
function onePerName(entry: Entry): Entry[] {
  const { lat, lon, names, importance } = entry;
  const others = names.slice(1);
  const keywords = [...entry.keywords, ...others.flatMap(mainWords)];
  const otherName = (name: string): Entry => ({
    kind: 'otherName',
    lat,
    lon,
    names: [name],
    keywords: [],
    importance: importance - 1,
  });
  return [{ ...entry, names: names.slice(0, 1), keywords }, ...others.map(otherName)];
}
