import { uniq } from 'es-toolkit/array';
import { groupBy, itemAt } from '../collections';
import type { ServiceAlert } from './types';

const WORST_FIRST = ['severe', 'warning', 'info'] as const;

/** Operators publish one text under many ids. Riders get it once, and the newest first. */
export function collapseAlerts(alerts: readonly ServiceAlert[]): ServiceAlert[] {
  const byText = groupBy(alerts, ({ header, body }) => `${header}\n${body}`);
  return Array.from(byText.values(), merge).sort((a, b) => b.activeFrom - a.activeFrom);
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
