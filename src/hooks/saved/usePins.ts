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

function useEveryPin(): PinnedStation[] | undefined {
  const { region } = useRegion();
  const pins = useWatched(useStores().pins).filter(pin => pin.regionId === region.id);
  return usePackageQuery(
    ['pins', pins],
    async ({ timetable }) => {
      const stations = await findPinnedStations(timetable, pins);
      const schedules = await readSchedules(
        timetable,
        stations.filter(station => station !== null),
      );
      return pins.map((pin, at) => ({
        pin,
        schedule: schedules.find(({ station }) => station === stations[at]) ?? null,
      }));
    },
    { keepsLast: true },
  );
}

export function usePinToggle(station: Station): { isPinned: boolean; toggle: () => void } {
  const { clock } = useServices();
  const { pins } = useStores();
  const { region } = useRegion();
  const ownKeys = (useEveryPin() ?? [])
    .filter(({ schedule }) => schedule?.station.index === station.index)
    .map(({ pin }) => pinKey(pin));
  const isPinned = ownKeys.length > 0;

  const toggle = (): void => {
    const pin = pinFor(station, region.id, clock.now());
    const others = pins.get().filter(other => ![...ownKeys, pinKey(pin)].includes(pinKey(other)));
    if (!isPinned && others.length >= MAX_PINS) {
      showToast(`You can pin up to ${MAX_PINS} stops. Unpin one first.`);
    } else {
      reportFailedSave(pins.update(() => (isPinned ? others : [...others, pin])));
    }
  };
  return { isPinned, toggle };
}
