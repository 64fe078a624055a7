import type { Bounds, Point, Position } from '../transit/geo';

export interface MapPath {
  points: Point[];
  color: string;
  isDashed: boolean;
}

/** A disc with a ring, centred on its position. Sizes are in points. */
export interface MapMarker {
  position: Position;
  radius: number;
  fill: string;
  ring: string;
}

export const MAP_PATH_WIDTH = 5;
export const MAP_DASHED_PATH_WIDTH = 3;
export const MAP_RING_WIDTH = 2.5;

/** What a map shows, on the blank base and on the street map alike. */
export interface MapScene {
  /** The area to fit into the map's frame. */
  bounds: Bounds;
  paths: MapPath[];
  markers: MapMarker[];
}

/** Room at the frame's edges that the fitted area keeps clear of. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Fills its parent. */
export interface StreetMapProps {
  scene: MapScene;
  padding: MapPadding;
  isDark: boolean;
  /** Called once the map can draw the scene itself. Offline, that may never happen. */
  onReady: () => void;
}
