import { useState } from 'react';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave } from '../../lib/toast';
import { pinKey } from '../../transit/saved/pins';
import type { Station } from '../../transit/timetable/types';
import { usePinsOf } from '../saved/usePins';

const ALL_LINES: string[] = [];

/** The names of the lines that a station is narrowed to. Its pin remembers them, if it has one. */
export function useChosenLines(
  station: Station,
  atFirst = ALL_LINES,
): [string[], (lines: string[]) => void] {
  const { pins } = useStores();
  const [pin] = usePinsOf(station);
  const unsaved = useState(atFirst);
  if (!pin) {
    return unsaved;
  }
  const save = (lines: string[]): void =>
    reportFailedSave(
      pins.update(all =>
        all.map(each => (pinKey(each) === pinKey(pin) ? { ...each, lines } : each)),
      ),
    );
  return [pin.lines ?? ALL_LINES, save];
}
