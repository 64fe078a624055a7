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

/** The MTA's ranks below "expect delays" are notices, such as a holiday timetable. */
const MTA_FIRST_DISRUPTIVE_RANK = 12;
/** Substitute buses and suspensions, planned (19 to 21) or not (33 to 35), and severe delays. */
const MTA_SEVERE_RANKS = [19, 20, 21, 30, 33, 34, 35];

/** The feed's own word wins, except that a suspension is never mere information. */
export function severityOf({ level, effect, mtaRank }: SeverityClues): Notice['severity'] {
  const stated = LEVELS[level];
  if (stated) {
    return stated === 'info' && effect === NO_SERVICE ? 'warning' : stated;
  }
  if (effect === NO_SERVICE || MTA_SEVERE_RANKS.includes(mtaRank)) {
    return 'severe';
  }
  return DISRUPTIVE_EFFECTS.includes(effect) || mtaRank >= MTA_FIRST_DISRUPTIVE_RANK
    ? 'warning'
    : 'info';
}
