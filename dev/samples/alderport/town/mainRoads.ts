import { uniqBy } from 'es-toolkit/array';
import { neighbours } from '../../../../src/transit/collections';
import { distance, type Xy } from '../../../../tools/map/plane';
import { runsOnRoads } from '../../gtfs/network';
import { BUS_LINES } from '../busLines';
import { NIGHT_BUS_LINES } from '../nightBusLines';
import { OTHER_LINES } from '../otherLines';
import { STATIONS, type StationId } from '../stations';
import { toXy } from './plane';
import { mainRoadName } from './streetNames';
import type { Street } from './StreetPlan';
import { alongBank, EDGE, isNorthOfRiver } from './waters';

type Hop = [StationId, StationId];

/** Neighbouring stations further apart than this have fields between them. */
const MAX_LANE_METRES = 2400;

/** With no lane of their own, these would be too far round to walk. */
const SHORT_CUTS: Hop[] = [
  ['church-street-west', 'heron-way'],
  ['dyers-lane', 'brickfields'],
  ['harbour-street', 'glassworks'],
];

const QUAY_WIDTH = 25;

const BRIDGE_NAMES: Partial<Record<StationId, string>> = {
  southbank: 'Old Bridge',
  saltmarsh: 'Foundry Bridge',
};

const placeOf = (id: StationId): Xy => toXy(STATIONS[id]);

const ROADS_OUT_OF_TOWN = [
  trunkRoad('Great North Road', placeOf('northgate'), [-300, 7000], [-1400, 10_000], [-1100, EDGE]),
  trunkRoad('Great West Road', placeOf('westmoor'), [-8400, 2300], [-11_000, 2100], [-EDGE, 3200]),
  trunkRoad(
    'Great South Road',
    placeOf('southfields'),
    [1100, -7000],
    [700, -10_500],
    [1900, -EDGE],
  ),
];

/** A straight road under each hop of a bus or tram, lanes between other neighbours, and the quays. */
export function mainRoads(): Street[] {
  const ranked = [
    ...hopsOf(NIGHT_BUS_LINES).map(hop => ({ hop, highway: 'primary' })),
    ...hopsOf([...BUS_LINES, ...OTHER_LINES]).map(hop => ({ hop, highway: 'secondary' })),
    ...[...neighbouringStations(), ...SHORT_CUTS].map(hop => ({ hop, highway: 'tertiary' })),
  ];
  const roads = uniqBy(ranked, ({ hop }) => [...hop].sort().join()).map(({ hop, highway }, at) => ({
    tags: crossesRiver(hop)
      ? { highway, bridge: 'yes', name: BRIDGE_NAMES[hop[0]] ?? BRIDGE_NAMES[hop[1]] }
      : { highway, name: mainRoadName(at) },
    points: hop.map(placeOf),
  }));
  return [
    ...roads,
    ...ROADS_OUT_OF_TOWN,
    quay('North Quay', alongBank('north', -3300, 5200, QUAY_WIDTH)),
    quay('South Quay', alongBank('south', -2600, 5200, QUAY_WIDTH)),
  ];
}

function trunkRoad(name: string, ...points: Xy[]): Street {
  return { tags: { highway: 'primary', name }, points };
}

function quay(name: string, points: Xy[]): Street {
  return { tags: { highway: 'tertiary', name }, points };
}

function hopsOf(lines: typeof BUS_LINES): Hop[] {
  return lines.filter(runsOnRoads).flatMap(line => neighbours(line.stations));
}

function crossesRiver([from, to]: Hop): boolean {
  return isNorthOfRiver(placeOf(from)) !== isNorthOfRiver(placeOf(to));
}

/** Pairs on one bank with no third station that is nearer to both. */
function neighbouringStations(): Hop[] {
  const stations = (Object.keys(STATIONS) as StationId[]).map(id => ({ id, place: placeOf(id) }));
  const areNeighbours = (from: Xy, to: Xy): boolean => {
    const metres = distance(from, to);
    return (
      metres <= MAX_LANE_METRES &&
      stations.every(
        ({ place }) => distance(place, from) >= metres || distance(place, to) >= metres,
      )
    );
  };
  return stations
    .flatMap((from, at) =>
      stations
        .slice(at + 1)
        .filter(to => areNeighbours(from.place, to.place))
        .map((to): Hop => [from.id, to.id]),
    )
    .filter(hop => !crossesRiver(hop));
}
