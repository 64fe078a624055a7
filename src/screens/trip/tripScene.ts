import { lineColor } from '../../lib/lines';
import type { MapMarker, MapScene } from '../../services/StreetMap';
import type { Colors } from '../../theme';
import { itemAt, lastOf } from '../../transit/collections';
import { boundsOf, toPosition, widened } from '../../transit/geo';
import { ridesOf } from '../../transit/planner/followUps';
import type { Itinerary, RideLeg } from '../../transit/planner/types';

const MARGIN_METRES = 50;

export function tripScene(itinerary: Itinerary, colors: Colors): MapScene {
  const { legs } = itinerary;
  const stopsOf = ({ route, from, to, intermediateStops }: RideLeg): MapMarker[] => {
    const paint = { fill: colors.card, ring: lineColor(route) };
    return [
      ...intermediateStops.map(position => ({ position, radius: 2.5, ...paint })),
      ...[from, to].map(position => ({ position, radius: 5.5, ...paint })),
    ];
  };

  return {
    bounds: widened(boundsOf(legs.flatMap(leg => leg.shapeSlice).map(toPosition)), MARGIN_METRES),
    paths: legs.map(leg => ({
      points: leg.shapeSlice,
      color: leg.kind === 'ride' ? lineColor(leg.route) : colors.secondary,
      isDashed: leg.kind === 'walk',
    })),
    markers: [
      ...ridesOf(itinerary).flatMap(stopsOf),
      { position: itemAt(legs, 0).from, radius: 7, fill: colors.accent, ring: colors.card },
      { position: lastOf(legs).to, radius: 7, fill: colors.text, ring: colors.card },
    ],
  };
}
