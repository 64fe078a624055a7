import type { Notice } from '../../transit/live/notice';

/** What an alert may say about how bad it is. Each is 0 where it does not. */
export interface SeverityClues {
  level: number;
  effect: number;
  mtaRank: number;
}

const LEVELS: Partial<Record<number, Notice['severity']>> = {
  2: 'info',
  3: 'warning',
  4: 'severe',
};

const NO_SERVICE = 1;
/** Reduced service, significant delays, a detour, modified service and a moved stop. */
const DISRUPTIVE_EFFECTS = [2, 3, 4, 6, 9];

const MTA_LAST_PLANNED_WORK_RANK = 21;
const MTA_SEVERE_DELAYS_RANK = 30;

export function severityOf({ level, effect, mtaRank }: SeverityClues): Notice['severity'] {
  const stated = LEVELS[level];
  if (stated) {
    return stated;
  }
  if (effect === NO_SERVICE || mtaRank >= MTA_SEVERE_DELAYS_RANK) {
    return 'severe';
  }
  return DISRUPTIVE_EFFECTS.includes(effect) || mtaRank > MTA_LAST_PLANNED_WORK_RANK
    ? 'warning'
    : 'info';
}
