import type { MapPadding } from '../../services/StreetMap';
import { longitudeScale, METRES_PER_DEGREE, type Bounds, type Position } from '../../transit/geo';

export interface Frame {
  width: number;
  height: number;
}

export interface Projection {
  place: (position: Position) => { x: number; y: number };
  pointsPerMetre: number;
}

/** Fits an area into the middle of a frame, north up and with no stretching. */
export function fitInto({ width, height }: Frame, padding: MapPadding, bounds: Bounds): Projection {
  const centre = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
  const eastScale = longitudeScale(centre.lat);
  const innerWidth = Math.max(width - padding.left - padding.right, 1);
  const innerHeight = Math.max(height - padding.top - padding.bottom, 1);
  const pointsPerDegree = Math.min(
    innerWidth / ((bounds.east - bounds.west) * eastScale),
    innerHeight / (bounds.north - bounds.south),
  );
  return {
    pointsPerMetre: pointsPerDegree / METRES_PER_DEGREE,
    place: ({ lat, lon }) => ({
      x: padding.left + innerWidth / 2 + (lon - centre.lon) * eastScale * pointsPerDegree,
      y: padding.top + innerHeight / 2 - (lat - centre.lat) * pointsPerDegree,
    }),
  };
}
