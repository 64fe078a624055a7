import { useIsFocused } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useNow } from '../../hooks/app/useClock';
import { useWalks } from '../../hooks/boards/useWalks';
import { useLiveCalls, type LiveCalls } from '../../hooks/live/useLiveCalls';
import { usePackageQuery } from '../../hooks/region/usePackageQuery';
import { usePinnedStations, type PinnedStation } from '../../hooks/saved/usePins';
import {
  buildBoards,
  readNearby,
  withLiveTimes,
  type StationBoard,
} from '../../transit/departures/nearby';
import type { Position } from '../../transit/geo';
import { MINUTE, type Instant } from '../../transit/time/units';
import { stopIdsOf } from '../../transit/timetable/stations';

/** Each card keeps its own times up to date. This is only for which stations are listed. */
const RELIST_SECONDS = 5 * MINUTE;

/** Where operators are asked stop by stop, only the first few go live. Pins must not take them all. */
const NEAREST_BEFORE_PINS = 3;

const NO_PINS: PinnedStation[] = [];

export interface Nearby {
  pinned: PinnedStation[];
  /** Every station in range under every chip, nearest first. Undefined until it has been read. */
  boards: StationBoard[] | undefined;
  /** When the boards were cut. */
  now: Instant;
  live: LiveCalls;
}

export function useNearby(position: Position | null): Nearby {
  const { timetable } = useRegion();
  const now = useNow(RELIST_SECONDS);
  const pinned = usePinnedStations() ?? NO_PINS;
  const walks = useWalks(position);
  const schedules = usePackageQuery(
    ['nearby', walks?.doors],
    async () => (walks ? readNearby(timetable, walks) : null),
    { keepsLast: true },
  );

  const stopIds = useMemo(() => {
    const near = schedules ?? [];
    const pins = pinned.flatMap(({ schedule }) => schedule ?? []);
    const shown = [...near.slice(0, NEAREST_BEFORE_PINS), ...pins, ...near];
    return uniq(shown.flatMap(({ station }) => stopIdsOf(station)));
  }, [pinned, schedules]);
  const live = useLiveCalls(stopIds, useIsFocused());

  const scheduled = useMemo(
    () => schedules && buildBoards(timetable, schedules, now),
    [timetable, schedules, now],
  );
  const boards = useMemo(
    () => (scheduled ? withLiveTimes(timetable, scheduled, now, live.callsAt) : undefined),
    [timetable, scheduled, now, live.callsAt],
  );
  return { pinned, boards, now, live };
}
