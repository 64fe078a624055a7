import { useMemo } from 'react';
import { metresToStation } from '../../transit/departures/nearby';
import type { Position } from '../../transit/geo';
import type { Station } from '../../transit/timetable/types';
import { metresToNearest } from '../../transit/walking/reach';
import { walkMinutes } from '../../transit/walking/rule';
import { useSetting } from '../saved/useSetting';
import { useWalks } from './useWalks';

export interface WalkTo {
  /** In a straight line. Null with no position. */
  metres: number | null;
  /** Null too where the station cannot be walked to. */
  minutes: number | null;
}

export function useWalkTo(station: Station, position: Position | null): WalkTo {
  const walks = useWalks(position);
  const [speedMps] = useSetting('walkSpeedMps');
  return useMemo(() => {
    if (!position || !walks) {
      return { metres: null, minutes: null };
    }
    const walkMetres = metresToNearest(walks, station.stops);
    return {
      metres: metresToStation(position, station),
      minutes: walkMetres === null ? null : walkMinutes(walkMetres, speedMps),
    };
  }, [walks, station, position, speedMps]);
}
