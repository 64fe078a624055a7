import type { Position } from '../../src/transit/geo';
import type { FeedTables } from './FeedTables';

type ShapePoint = Position & { sequence: number };

const COLUMNS = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];

export async function readShapes(
  tables: FeedTables,
  wantedIds: readonly string[],
): Promise<Map<string, Position[]>> {
  const shapes = new Map<string, ShapePoint[]>(
    wantedIds.filter(id => id !== '').map(id => [id, []]),
  );
  await tables.readIfPresent('shapes.txt', COLUMNS, row => {
    const points = shapes.get(row.text('shape_id'));
    if (points) {
      const { lat, lon } = row.position('shape_pt_lat', 'shape_pt_lon');
      points.push({ lat, lon, sequence: row.integer('shape_pt_sequence') });
    }
  });
  shapes.forEach(points => points.sort((a, b) => a.sequence - b.sequence));
  tables.warnAbout(
    [...shapes.values()].filter(points => points.length === 0).length,
    'shape',
    some => `shapes.txt lacks ${some} that trips.txt names, so straight lines join those stops`,
  );
  return shapes;
}
