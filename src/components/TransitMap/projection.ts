import type { MapPadding } from '../../services/StreetMap';
import { longitudeScale, METRES_PER_DEGREE, type Bounds, type Position } from '../../transit/geo';

export interface Frame {
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

export interface Projection {
  place: (position: Position) => Spot;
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

/** A path that looks the same inside the frame. Most of a line through a stop lies far outside it. */
export function withoutHiddenBends(path: Spot[], { width, height }: Frame): Spot[] {
  // The frame is the middle cell of a three by three grid, numbered from 0 to 8.
  const third = (value: number, size: number): number => Number(value >= 0) + Number(value > size);
  const middle = 4;
  const cells = path.map(({ x, y }) => third(y, height) * 3 + third(x, width));
  return path.filter(
    (_, at) => cells[at] === middle || cells[at] !== cells[at - 1] || cells[at] !== cells[at + 1],
  );
}
