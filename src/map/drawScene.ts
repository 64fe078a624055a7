import { clipPolyline } from 'lineclip';
import type { MapMarker, MapPath, MapScene } from '../services/StreetMap';
import { toPoint, toPosition, type Point, type Position } from '../transit/geo';
import { holds, positionAt, worldSpot, type Box, type Spot } from '../transit/map/world';
import type { Place } from '../transit/timetable/types';
import { clearBox, inWorld, onScreen, pictureBox, type MapView } from './camera';
import { spotsAlong } from './lines';
import { NAME_HEADROOM, placeNames, type NamedSpot } from './placeNames';

/** A scene as one view shows it, in points from the frame's top left. */
export interface SceneDrawing {
  view: MapView;
  paths: (MapPath & { outline: string })[];
  markers: (MapMarker & Spot)[];
  names: (Box & NamedSpot)[];
  /** Spots all along the paths, which text keeps off. */
  ink: Spot[];
}

const INK_STEP = 6;

// How far text may reach into the padding.
const ROOM_AT_SIDES = 18;
const ROOM_BELOW = 11;

/** The first landmarks matter most, and one with no room goes unnamed. */
export function drawScene(
  scene: MapScene,
  landmarks: readonly Place[],
  view: MapView,
): SceneDrawing {
  const picture = pictureBox(view.frame);
  const place = (position: Position): Spot => onScreen(view.camera, worldSpot(position));
  const paths = scene.paths.map(path => {
    const pieces = piecesInPicture(path.points, view).map(piece =>
      piece.map(toPosition).map(place),
    );
    return { ...path, pieces, outline: pieces.map(svgPath).join('') };
  });
  const ink = paths.flatMap(path => path.pieces).flatMap(piece => spotsAlong(piece, INK_STEP));
  const markers = scene.markers
    .map(marker => ({ ...marker, ...place(marker.position) }))
    .filter(marker => holds(picture, marker));
  const spots = landmarks.map(landmark => ({ name: landmark.name, ...place(landmark) }));
  return {
    view,
    paths,
    ink,
    markers,
    names: placeNames(spots, [...ink, ...markers.flatMap(rimOf)], roomForText(view)),
  };
}

export function roomForText({ frame, padding }: MapView): Box {
  const { x, y, width, height } = clearBox(frame, padding);
  return {
    x: x - ROOM_AT_SIDES,
    y: y - NAME_HEADROOM,
    width: width + 2 * ROOM_AT_SIDES,
    height: height + NAME_HEADROOM + ROOM_BELOW,
  };
}

/** Most of a line through a stop lies far outside the picture, and is not worth projecting. */
function piecesInPicture(line: Point[], { camera, frame }: MapView): Point[][] {
  const { x, y, width, height } = pictureBox(frame);
  const pointAt = (spot: Spot): Point => toPoint(positionAt(inWorld(camera, spot)));
  const southWest = pointAt({ x, y: y + height });
  const northEast = pointAt({ x: x + width, y });
  return line.length > 0 ? clipPolyline(line, [...southWest, ...northEast]) : [];
}

function rimOf({ x, y, radius }: MapMarker & Spot): Spot[] {
  return [-radius, radius].flatMap(offset => [
    { x: x + offset, y },
    { x, y: y + offset },
  ]);
}

function svgPath(line: Spot[]): string {
  return `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
