import { uniq } from 'es-toolkit/array';
import { groupBy, itemAt } from '../collections';
import type { ServiceAlert } from './types';

const WORST_FIRST = ['severe', 'warning', 'info'] as const;

/**
 * Operators publish one text under many ids. Repeats that are in force together on the same lines
 * become one. Different lines share an alert only if its severity and period are the same for all.
 */
export function collapseAlerts(alerts: readonly ServiceAlert[]): ServiceAlert[] {
  const byLines = mergeRepeats(alerts, ({ routeIds, activeFrom, fetchedAt }) => [
    [...routeIds].sort(),
    Math.max(activeFrom, fetchedAt),
  ]);
  return mergeRepeats(byLines, alert => [alert.severity, alert.activeFrom, alert.activeTo]);
}

function mergeRepeats(
  alerts: readonly ServiceAlert[],
  mustShare: (alert: ServiceAlert) => unknown,
): ServiceAlert[] {
  const groups = groupBy(alerts, alert =>
    JSON.stringify([alert.header, alert.body, mustShare(alert)]),
  );
  return Array.from(groups.values(), merge);
}

function merge(repeats: readonly ServiceAlert[]): ServiceAlert {
  const isAboutWholeLine = repeats.some(alert => alert.stopIds.length === 0);
  const end = repeats.reduce((latest, alert) => Math.max(latest, alert.activeTo ?? Infinity), 0);
  return {
    ...itemAt(repeats, 0),
    routeIds: uniq(repeats.flatMap(alert => alert.routeIds)),
    stopIds: isAboutWholeLine ? [] : uniq(repeats.flatMap(alert => alert.stopIds)),
    severity: WORST_FIRST.find(level => repeats.some(alert => alert.severity === level)) ?? 'info',
    activeFrom: repeats.reduce((earliest, alert) => Math.min(earliest, alert.activeFrom), Infinity),
    activeTo: end === Infinity ? null : end,
  };
}
