import { metresBetween, type Position } from '../../src/transit/geo';
import type { FeedTables } from './FeedTables';
import { STRAY_METRES } from './strayStops';

type ShapePoint = Position & { sequence: number; line: number };

const COLUMNS = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];

/** The shapes of these rows of trips.txt, by id. */
export async function readShapes(
  tables: FeedTables,
  trips: readonly { shapeId: string; line: number }[],
): Promise<Map<string, Position[]>> {
  const shaped = trips.filter(({ shapeId }) => shapeId !== '');
  const shapes = new Map<string, ShapePoint[]>(shaped.map(({ shapeId }) => [shapeId, []]));
  await tables.readIfPresent('shapes.txt', COLUMNS, row => {
    const points = shapes.get(row.text('shape_id'));
    if (points) {
      const { lat, lon } = row.position('shape_pt_lat', 'shape_pt_lon');
      points.push({ lat, lon, sequence: row.integer('shape_pt_sequence'), line: row.line });
    }
  });

  for (const { line } of shaped.filter(({ shapeId }) => shapes.get(shapeId)?.length === 0)) {
    tables
      .flawsOf('trips.txt')
      .note(line, 'shapes.txt lacks the shape, so straight lines join the stops');
  }
  shapes.forEach((points, id) => {
    points.sort((a, b) => a.sequence - b.sequence);
    const strays = new Set(points.filter(isStray));
    for (const { line } of strays) {
      tables.flawsOf('shapes.txt').noteLeftOut(line, 'point', 'a position far from its neighbours');
    }
    shapes.set(
      id,
      points.filter(point => !strays.has(point)),
    );
  });
  return shapes;
}

/** Such as 0,0 between two points of one street. A stray end is cut off when the shape is traced. */
function isStray(point: Position, index: number, points: readonly Position[]): boolean {
  const [before, after] = [points[index - 1], points[index + 1]];
  if (!before || !after) {
    return false;
  }
  const metresOut = metresBetween(before, point);
  return metresOut > STRAY_METRES && metresOut > 2 * metresBetween(before, after);
}
