import { uniqBy } from 'es-toolkit/array';
import type { MapMarker, MapScene } from '../../services/StreetMap';
import { lineColor, visibleOn, type Colors } from '../../theme';
import { itemAt, lastOf } from '../../transit/collections';
import { boundsOf, toPosition, widened } from '../../transit/geo';
import { ridesOf, type Ride } from '../../transit/planner/rides';
import type { Itinerary } from '../../transit/planner/types';
import type { Place } from '../../transit/timetable/types';

const MARGIN_METRES = 50;

/** More dots than this would hide the paths. */
const MAX_STOP_DOTS = 30;

export function tripScene(itinerary: Itinerary, colors: Colors): MapScene {
  const { legs } = itinerary;
  const rides = ridesOf(itinerary);
  const isCrowded = rides.flatMap(ride => ride.intermediateStops).length > MAX_STOP_DOTS;
  const colorOf = ({ route }: Pick<Ride, 'route'>): string =>
    visibleOn(colors.mapLand, lineColor(route));
  const stopsOf = (ride: Ride): MapMarker[] => {
    const paint = { fill: colors.card, ring: colorOf(ride) };
    const passed = isCrowded ? [] : ride.intermediateStops;
    return [
      ...passed.map(position => ({ position, radius: 2.5, ...paint })),
      ...[ride.from, ride.to].map(position => ({ position, radius: 5.5, ...paint })),
    ];
  };

  return {
    bounds: widened(boundsOf(legs.flatMap(leg => leg.shapeSlice).map(toPosition)), MARGIN_METRES),
    paths: legs.map(leg => ({
      points: leg.shapeSlice,
      color: leg.kind === 'ride' ? colorOf(leg) : colors.text,
      isDashed: leg.kind === 'walk',
    })),
    markers: [
      ...rides.flatMap(stopsOf),
      { position: itemAt(legs, 0).from, radius: 7, fill: colors.accent, ring: colors.card },
      { position: lastOf(legs).to, radius: 7, fill: colors.text, ring: colors.card },
    ],
  };
}

/** The destination, the stop where the rider first gets on, each where they get off, and then the rest. */
export function tripLandmarks(itinerary: Itinerary): Place[] {
  const rides = ridesOf(itinerary);
  const stops = rides.flatMap(({ from, to }, at) => (at === 0 ? [from, to] : [to]));
  return uniqBy(
    [lastOf(itinerary.legs).to, ...stops, ...rides.map(ride => ride.from)],
    place => place.name,
  );
}
