import { uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave, showToast } from '../../lib/toast';
import { readSchedules } from '../../transit/departures/schedule';
import type { StationSchedule } from '../../transit/departures/types';
import {
  findPinnedStations,
  MAX_PINS,
  pinFor,
  pinKey,
  type PinnedStop,
} from '../../transit/saved/pins';
import type { Timetable } from '../../transit/timetable/Timetable';
import type { Station } from '../../transit/timetable/types';
import { useWatched } from '../app/useWatched';
import { usePackageQuery } from '../region/usePackageQuery';

export interface PinnedStation {
  pin: PinnedStop;
  /** Null where this timetable no longer has the station. */
  schedule: StationSchedule | null;
}

/** This region's pins, in the rider's order. Two that an update has joined into one station count once. */
export function usePinnedStations(): PinnedStation[] | undefined {
  const all = useEveryPin();
  return useMemo(
    () => all && uniqBy(all, ({ pin, schedule }) => schedule?.station.index ?? pin),
    [all],
  );
}

/** The pins that stand for a station: one at most, unless an update has joined two. */
export function usePinsOf(station: Station): PinnedStop[] {
  return (useEveryPin() ?? [])
    .filter(({ schedule }) => schedule?.station.index === station.index)
    .map(({ pin }) => pin);
}

/** A new pin starts with the lines that the station is narrowed to. */
export function usePinToggle(
  station: Station,
  lines: string[],
): { isPinned: boolean; toggle: () => void } {
  const { clock } = useServices();
  const { pins } = useStores();
  const { timetable } = useRegion();
  const ownKeys = usePinsOf(station).map(pinKey);
  const isPinned = ownKeys.length > 0;

  const toggle = (): void => {
    const pin = { ...pinFor(timetable, station, clock.now()), lines };
    const others = pins.get().filter(other => ![...ownKeys, pinKey(pin)].includes(pinKey(other)));
    if (!isPinned && others.length >= MAX_PINS) {
      showToast(`You can pin up to ${MAX_PINS} stops. Unpin one first.`);
    } else {
      reportFailedSave(pins.update(() => (isPinned ? others : [...others, pin])));
    }
  };
  return { isPinned, toggle };
}

function useEveryPin(): PinnedStation[] | undefined {
  const { region } = useRegion();
  const everywhere = useWatched(useStores().pins);
  const pins = useMemo(
    () => everywhere.filter(pin => pin.regionId === region.id),
    [everywhere, region],
  );
  // Asked for by key, so that a new choice of lines reads nothing.
  const schedules = usePackageQuery(
    ['pins', pins.map(pinKey)],
    ({ timetable }) => readPinnedSchedules(timetable, pins),
    { keepsLast: true },
  );
  return useMemo(
    () =>
      schedules &&
      pins.flatMap(pin => {
        const schedule = schedules.get(pinKey(pin));
        return schedule === undefined ? [] : { pin, schedule };
      }),
    [pins, schedules],
  );
}

async function readPinnedSchedules(
  timetable: Timetable,
  pins: readonly PinnedStop[],
): Promise<Map<string, StationSchedule | null>> {
  const stations = await findPinnedStations(timetable, pins);
  const schedules = await readSchedules(
    timetable,
    stations.filter(station => station !== null),
  );
  return new Map(
    pins.map((pin, at) => [
      pinKey(pin),
      schedules.find(({ station }) => station === stations[at]) ?? null,
    ]),
  );
}
