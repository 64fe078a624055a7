import { useMemo } from 'react';
import { useRegion } from '../../context/RegionContext';
import { metresToStation, walkableMetresToStation } from '../../transit/departures/nearby';
import type { Position } from '../../transit/geo';
import type { Station } from '../../transit/timetable/types';
import { walkMinutes } from '../../transit/walking';
import { useSetting } from '../saved/useSetting';

export interface WalkTo {
  /** Null with no position. */
  metres: number | null;
  /** Null too where the station cannot be walked to. */
  minutes: number | null;
}

export function useWalkTo(station: Station, position: Position | null): WalkTo {
  const { terrain } = useRegion().timetable;
  const [speedMps] = useSetting('walkSpeedMps');
  return useMemo(() => {
    const walk = position
      ? walkableMetresToStation(terrain.walksFrom(position), station)
      : Infinity;
    return {
      metres: position && metresToStation(position, station),
      minutes: walk === Infinity ? null : walkMinutes(walk, speedMps),
    };
  }, [terrain, station, position, speedMps]);
}
