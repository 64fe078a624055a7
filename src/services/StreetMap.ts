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
export const MAP_DASHED_PATH_WIDTH = 4;
export const MAP_RING_WIDTH = 2.5;

/** What a map shows, whether it is the app's own or Google's. */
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

export interface FramedScene {
  scene: MapScene;
  /** Fitted in place of the scene's bounds. Each new object is fitted anew, even an equal one. */
  focus: Bounds | null;
  padding: MapPadding;
}

/** Google's map, which fills its parent. */
export interface StreetMapProps extends FramedScene {
  isDark: boolean;
  /** Called once the map can draw the scene itself. Offline, that may never happen. */
  onReady: () => void;
}
