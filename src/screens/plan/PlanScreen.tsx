import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { GroupLabel } from '../../components/GroupLabel';
import { Heading } from '../../components/Heading';
import { Message } from '../../components/Message';
import { ModeSwitches } from '../../components/ModeSwitches';
import { NearerCityNotice } from '../../components/NearerCityNotice';
import { Row } from '../../components/Row';
import { Screen, ScreenFooter, ScreenScroll } from '../../components/Screen';
import { usePlan, type PlanState } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useLocation } from '../../hooks/app/useLocation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRoom } from '../../theme';
import type { TripEnd } from '../../transit/planner/types';
import { TripEnds } from './TripEnds';
import { WhenPicker } from './WhenPicker';

export function PlanScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { plannerSupported } = useRegion().region;
  const { reading, position } = useLocation(useIsFocused());
  const { when, change, ...ends } = usePlan();
  const isCramped = useRoom() === 'cramped';

  const settle = (end: PlanState['origin']): TripEnd | null =>
    end === 'here' ? position && { ...position, name: 'your location' } : end;
  const origin = settle(ends.origin);
  const destination = settle(ends.destination);

  const plan = (): void => {
    if (!origin || !destination) {
      navigation.navigate('Search', { purpose: destination ? 'origin' : 'destination' });
      return;
    }
    const now = clock.now();
    const timing = when.mode === 'now' ? { mode: 'departAt' as const, time: now } : when;
    change({ question: { origin, destination, ...timing, notBefore: now } });
    navigation.navigate('Results');
  };

  return (
    <Screen header={<Heading title="Plan" caption="On this phone, with or without signal" />}>
      <ScreenScroll isAboveFooter>
        <NearerCityNotice position={position} />
        {plannerSupported ? (
          <>
            <TripEnds reading={reading} />
            <WhenPicker />
            <GroupLabel label="Travel by" />
            <Row wraps>
              <ModeSwitches hasIcons chipStyle={!isCramped && styles.halfWidth} />
            </Row>
          </>
        ) : (
          <Message
            icon="map-marker-off-outline"
            title="Trip planning not available in this city"
            body="Departures and alerts work as usual."
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button label="Plan" disabled={!plannerSupported} onPress={plan} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ halfWidth: { flexBasis: '40%' } });
