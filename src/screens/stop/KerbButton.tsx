import { createContext, use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { useShowOnMap } from '../../components/MapWithSheet';
import { Tappable } from '../../components/Tappable';
import { stopsAtKerb } from '../../transit/departures/kerbs';
import type { Departure } from '../../transit/departures/types';
import { boundsAround } from '../../transit/geo';
import { lineTowards } from '../../transit/timetable/lineName';
import { AROUND_KERBS_METRES } from './useStopScene';

export type LineAtKerb = Pick<Departure, 'route' | 'stop'>;

/** Which kerb the map points out. Null at a station with no choice of them. */
export const KerbContext = createContext<{
  shown: LineAtKerb | null;
  show: (kerb: LineAtKerb | null) => void;
} | null>(null);

export function isSameKerb(a: LineAtKerb, b: LineAtKerb): boolean {
  return a.route === b.route && a.stop.id === b.stop.id;
}

/** Uncovers the map, and points out on it where a bus or tram leaves from. */
export function KerbButton({ departure }: { departure: Departure }): ReactElement | null {
  const kerbs = use(KerbContext);
  const showOnMap = useShowOnMap();
  if (!kerbs || !stopsAtKerb(departure.route)) {
    return null;
  }

  const isShown = kerbs.shown !== null && isSameKerb(kerbs.shown, departure);
  const toggle = (): void => {
    kerbs.show(isShown ? null : departure);
    showOnMap(boundsAround(departure.stop, AROUND_KERBS_METRES));
  };
  return (
    <Tappable
      aria-label={`Show where the ${lineTowards(departure)} stops`}
      aria-selected={isShown}
      onPress={toggle}
      style={styles.button}>
      <Icon
        name={isShown ? 'map-marker' : 'map-marker-outline'}
        size={22}
        color={isShown ? 'accentText' : 'secondary'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
