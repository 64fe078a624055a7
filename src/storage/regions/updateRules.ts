import type { CatalogEntry, OperatorDays } from '../../api/catalog';
import type { Connection } from '../../services/Connectivity';
import { DAY, isoDay, parseInstant, type Instant } from '../../transit/time/units';
import { PACKAGE_FORMAT_VERSION } from '../package/format';
import type { InstalledPackage } from '../recordSchemas';

// Days here are ISO dates, which compare as text.

const UPDATE_AFTER_DAYS = 7;

/** Mobile data is spent only when waiting for Wi-Fi would leave the rider with no timetable. */
const LAST_RESORT_DAYS = 1;

/** The host's package for a region, unless taking it would be a step back. */
export function findUpdate(
  installed: InstalledPackage,
  catalog: readonly CatalogEntry[],
  now: Instant,
): CatalogEntry | undefined {
  return catalog.find(
    entry =>
      entry.id === installed.id && isNewer(entry, installed) && keepsToday(entry, installed, now),
  );
}

/** Whether to ask the host for an update that the rider has not asked for. */
export function isDue(installed: InstalledPackage, connection: Connection, now: Instant): boolean {
  switch (connection) {
    case 'unmetered':
      return (
        now - installed.downloadedAt >= UPDATE_AFTER_DAYS * DAY ||
        installed.formatVersion < PACKAGE_FORMAT_VERSION ||
        endingWithin(UPDATE_AFTER_DAYS, installed, now).length > 0
      );
    case 'metered':
      return endingWithin(LAST_RESORT_DAYS, installed, now).length > 0;
    case 'offline':
      return false;
  }
}

/** An operator that has ended on the host too would otherwise cost a download every week. */
export function isWorthMobileData(
  update: CatalogEntry,
  installed: InstalledPackage,
  now: Instant,
): boolean {
  return endingWithin(LAST_RESORT_DAYS, installed, now).some(
    ({ name, lastDay }) => daysOf(name, update).lastDay > lastDay,
  );
}

/** Another build of the same days counts, since it is a correction or a newer format. */
function isNewer(entry: CatalogEntry, installed: InstalledPackage): boolean {
  const isLaterBuild =
    entry.firstDay === installed.firstDay
      ? entry.packageVersion !== installed.packageVersion &&
        entry.formatVersion >= installed.formatVersion
      : entry.firstDay > installed.firstDay;
  return isLaterBuild && entry.lastDay >= installed.lastDay;
}

/** Operators often publish their next timetable early, and in place of the one that still runs. */
function keepsToday(entry: CatalogEntry, installed: InstalledPackage, now: Instant): boolean {
  const today = dayIn(entry, now);
  const isWorthWaitingFor = ({ name, firstDay }: OperatorDays): boolean =>
    today < firstDay &&
    firstDay <= installed.lastDay &&
    operatorsOf(installed).some(old => old.name === name && covers(old, today));
  return covers(entry, today) && !operatorsOf(entry).some(isWorthWaitingFor);
}

function endingWithin(days: number, entry: CatalogEntry, now: Instant): OperatorDays[] {
  return operatorsOf(entry).filter(({ lastDay }) => lastDay <= dayIn(entry, now + days * DAY));
}

/** An entry that lists no operators counts as one. */
function operatorsOf(entry: CatalogEntry): OperatorDays[] {
  return entry.operators ?? [entry];
}

function daysOf(operator: string, entry: CatalogEntry): OperatorDays {
  return operatorsOf(entry).find(({ name }) => name === operator) ?? entry;
}

function covers({ firstDay, lastDay }: OperatorDays, day: string): boolean {
  return firstDay <= day && day <= lastDay;
}

/** The region's date, by its offset on the package's first day. */
export function dayIn({ firstDay, startsAt }: CatalogEntry, instant: Instant): string {
  const offset = parseInstant(`${firstDay}T00:00:00Z`) - parseInstant(startsAt);
  return isoDay(Math.floor((instant + offset) / DAY));
}
