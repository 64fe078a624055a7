import { uniqBy } from 'es-toolkit/array';
import type { Position } from '../../../src/transit/geo';
import type { Call, Course, Row } from './network';
import { shifted } from './positions';

const PLATFORM_OFFSET_METRES = 5;
const KERB_OFFSET_METRES = 15;

interface Stop {
  id: string;
  name: string;
  position: Position;
  isStation?: boolean;
  parentId?: string;
  platform?: number;
}

/** Where a course stops at a station: `central-m1-0`, `guildhall-bus-1`, `north-pier-f1`. */
export function stopOf({ id, line, direction }: Course, { stationId, station }: Call): Stop {
  const { name } = station;
  const side = direction === 0 ? -1 : 1;
  switch (line.mode) {
    case 'ferry':
    case 'cableCar':
      return { id: `${stationId}-${line.id}`, name, position: station };
    case 'bus':
      return {
        id: `${stationId}-bus-${direction}`,
        name,
        position: shifted(station, side * KERB_OFFSET_METRES, side * KERB_OFFSET_METRES),
        parentId: station.hasBusBays ? stationId : undefined,
      };
    case 'subway':
    case 'regionalRail':
    case 'tram':
      return {
        id: `${stationId}-${id}`,
        name,
        position: shifted(station, side * PLATFORM_OFFSET_METRES, 0),
        parentId: stationId,
        platform: line.firstPlatform === undefined ? undefined : line.firstPlatform + direction,
      };
  }
}

export function stopRows(courses: readonly Course[]): Row[] {
  const stops = courses.flatMap(course => course.calls.flatMap(call => withParent(course, call)));
  return uniqBy(stops, stop => stop.id).map(stop => ({
    stop_id: stop.id,
    stop_name: stop.name,
    stop_lat: stop.position.lat,
    stop_lon: stop.position.lon,
    location_type: stop.isStation ? 1 : 0,
    parent_station: stop.parentId ?? '',
    platform_code: stop.platform ?? '',
  }));
}

function withParent(course: Course, call: Call): Stop[] {
  const stop = stopOf(course, call);
  if (stop.parentId === undefined) {
    return [stop];
  }
  return [{ id: stop.parentId, name: stop.name, position: call.station, isStation: true }, stop];
}
