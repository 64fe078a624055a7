import { getOrCreate } from '../../src/transit/collections';
import type { Position } from '../../src/transit/geo';
import type { FeedTables } from './FeedTables';

type ShapePoint = Position & { sequence: number };

const COLUMNS = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];

export async function readShapes(
  tables: FeedTables,
  wantedIds: ReadonlySet<string>,
): Promise<Map<string, Position[]>> {
  const shapes = new Map<string, ShapePoint[]>();
  await tables.readIfPresent('shapes.txt', COLUMNS, row => {
    const id = row.text('shape_id');
    if (wantedIds.has(id)) {
      const { lat, lon } = row.position('shape_pt_lat', 'shape_pt_lon');
      const sequence = row.integer('shape_pt_sequence');
      getOrCreate(shapes, id, (): ShapePoint[] => []).push({ lat, lon, sequence });
    }
  });
  shapes.forEach(points => points.sort((a, b) => a.sequence - b.sequence));
  return shapes;
}
