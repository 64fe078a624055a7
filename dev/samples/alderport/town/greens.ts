import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { itemAt, neighbours } from '../../../../src/transit/collections';
import { between, distance, encloses, type Xy } from '../../../../tools/map/plane';

export interface Green {
  name: string;
  outline: Xy[];
}

export const PARKS: Green[] = [
  park('Castle Hill', [-1350, 1150], [-600, 1050], [-620, 1700], [-1300, 1800]),
  park('Royal Arboretum', [-2500, 850], [-1920, 750], [-1830, 1300], [-2420, 1400]),
  park('Halcyon Meadow', [2330, 930], [2420, 400], [3000, 500], [2910, 1040]),
  park('Deanery Lawn', [215, -270], [85, -480], [340, -635], [470, -425]),
  park('Oarsmen Lawn', [-1850, -960], [-1850, -1160], [-1350, -1130], [-1350, -1000]),
  park('Long Common', [850, -2150], [850, -2600], [1450, -2600], [1450, -2200]),
  park('Pippin Meadow', [-200, -4050], [250, -4400], [650, -3900], [200, -3550]),
  park('Deer Paddock', [3300, 2550], [3450, 2050], [4000, 2250], [3850, 2850]),
  park('Poets Lawn', [-210, 820], [-130, 580], [-10, 570], [10, 800]),
];

export const WOODS: Green[] = [
  { name: 'Alder Peak Woods', outline: blob([-2050, 3300], 950) },
  { name: 'Deepdale Forest', outline: blob([-7300, -5200], 1300) },
  { name: 'Highcombe Woods', outline: blob([2500, 5900], 1100) },
  { name: 'Abbey Woods', outline: blob([-8200, 300], 1000) },
  { name: 'Plover Heath', outline: blob([4900, -4000], 650) },
];

export const RESERVOIR: Green = { name: 'Fernhill Water', outline: blob([-3150, 5150], 420) };

const GREENS = [...PARKS, ...WOODS, RESERVOIR].map(({ outline }) => {
  const corner = itemAt(outline, 0);
  return { outline, corner, width: Math.max(...outline.map(point => distance(corner, point))) };
});

export function isInGreen(point: Xy): boolean {
  return GREENS.some(
    ({ outline, corner, width }) => distance(corner, point) < width && encloses(outline, point),
  );
}

/** A path along the fence, a round walk in the middle, and one to it from each corner. */
export function pathsOf({ outline }: Green): Xy[][] {
  const middle = between(itemAt(outline, 0), itemAt(outline, 2), 0.5);
  const shortestSide = Math.min(...neighbours(outline).map(side => distance(...side)));
  const round = blob(middle, shortestSide / 3.5);
  const nearestTo = (corner: Xy): Xy =>
    itemAt(sortBy(round, [point => distance(corner, point)]), 0);
  return [outline, round, ...outline.slice(1).map(corner => [corner, nearestTo(corner)])];
}

function park(name: string, ...corners: [Xy, Xy, Xy, Xy]): Green {
  return { name, outline: [...corners, corners[0]] };
}

/** A ring that is round without being a circle. */
function blob([east, north]: Xy, radius: number): Xy[] {
  const corners = 36;
  return range(corners + 1).map(corner => {
    const angle = (2 * Math.PI * (corner % corners)) / corners;
    const metres = radius * (1 + 0.16 * Math.sin(2 * angle + east) + 0.08 * Math.sin(5 * angle));
    return [east + metres * Math.cos(angle), north + metres * Math.sin(angle)];
  });
}
