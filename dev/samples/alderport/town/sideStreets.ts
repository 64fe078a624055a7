import { range } from 'es-toolkit/math';
import { itemAt, lastOf } from '../../../../src/transit/collections';
import { between, distance, type Xy } from '../../../../tools/map/plane';
import { STATIONS } from '../stations';
import { isInGreen } from './greens';
import { headingOf, leftOf, moved, toXy } from './plane';
import { sideStreetName } from './streetNames';
import type { Crossing, StreetPlan } from './StreetPlan';
import { isNearWater } from './waters';

const BLOCK_METRES = 175;
const MIN_BLOCK_METRES = 100;
const MAX_REACH_METRES = 700;
const STEP_METRES = 100;

/** The town is built up all over this near its centre, and beyond that around stations. */
const TOWN_METRES = 2500;
const VILLAGE_METRES = 450;

const STATION_PLACES = Object.values(STATIONS).map(toXy);

/** Side streets branch square off straight ones, and run until something stops them. */
export function branchOff(plan: StreetPlan, parents: readonly Xy[][]): Xy[][] {
  return parents.flatMap(points => {
    const [from, to] = [itemAt(points, 0), lastOf(points)];
    const blocks = Math.round(distance(from, to) / BLOCK_METRES);
    const left = leftOf(headingOf(from, to));
    const right = leftOf(headingOf(to, from));
    return range(1, blocks).flatMap(block => {
      const corner = between(from, to, block / blocks);
      const leftEnd = endOf(plan, corner, left);
      const rightEnd = endOf(plan, corner, right);
      if (leftEnd === rightEnd) {
        return [];
      }
      const tags = { highway: 'residential', name: sideStreetName(plan.count) };
      plan.add({ tags, points: [leftEnd, rightEnd] });
      return [[leftEnd, rightEnd]];
    });
  });
}

/** Where a street from a corner would end: at the corner itself if there is no room for one. */
function endOf(plan: StreetPlan, corner: Xy, heading: Xy): Xy {
  if (isCrowded(plan, moved(corner, heading, MIN_BLOCK_METRES), heading)) {
    return corner;
  }
  let reach = 0;
  while (reach < MAX_REACH_METRES && isBuiltUp(moved(corner, heading, reach + STEP_METRES))) {
    reach += STEP_METRES;
  }
  if (reach === 0) {
    return corner;
  }
  const crossings = plan.crossings(
    moved(corner, heading, 3),
    moved(corner, heading, reach + STEP_METRES),
  );
  const last = crossings.find(crossing => !canCross(plan, crossing, heading)) ?? crossings.at(-1);
  const end = last?.point ?? moved(corner, heading, reach);
  return distance(corner, end) < MIN_BLOCK_METRES / 2 ? corner : end;
}

function canCross(plan: StreetPlan, crossing: Crossing, heading: Xy): boolean {
  return (
    crossing.stretch.tags.highway === 'residential' &&
    alignment(crossing, heading) < 0.3 &&
    !isCrowded(plan, moved(crossing.point, heading, MIN_BLOCK_METRES), heading)
  );
}

/** Whether another street runs much the same way close by. */
function isCrowded(plan: StreetPlan, point: Xy, heading: Xy): boolean {
  const across = leftOf(heading);
  return plan
    .crossings(moved(point, across, -MIN_BLOCK_METRES), moved(point, across, MIN_BLOCK_METRES))
    .some(crossing => alignment(crossing, heading) > 0.6);
}

/** 1 for a street that runs along a heading, and 0 for one square to it. */
function alignment({ stretch }: Crossing, heading: Xy): number {
  const other = headingOf(stretch.from, stretch.to);
  return Math.abs(other[0] * heading[0] + other[1] * heading[1]);
}

function isBuiltUp(point: Xy): boolean {
  return (
    (distance(point, [0, -300]) < TOWN_METRES ||
      STATION_PLACES.some(place => distance(place, point) < VILLAGE_METRES)) &&
    !isNearWater(point, 25) &&
    !isInGreen(point)
  );
}
