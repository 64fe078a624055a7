import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { GroupLabel } from '../../components/GroupLabel';
import { Heading } from '../../components/Heading';
import { Message } from '../../components/Message';
import { ModeSwitches } from '../../components/ModeSwitches';
import { NearerCityNotice } from '../../components/NearerCityNotice';
import { Screen, ScreenFooter, ScreenScroll } from '../../components/Screen';
import { WhenPicker } from '../../components/WhenPicker';
import { usePlan } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { useLocation } from '../../hooks/app/useLocation';
import { useStartPlan } from '../../hooks/planning/useStartPlan';
import { SavedPlaces } from './SavedPlaces';
import { TripEnds } from './TripEnds';

export function PlanScreen(): ReactElement {
  const { plannerSupported } = useRegion().region;
  const { reading, position } = useLocation(useIsFocused());
  const { planAsFilledIn, planFromHereNow } = useStartPlan(position);
  const { when, change } = usePlan();

  return (
    <Screen header={<Heading title="Plan" caption="On this phone, with or without signal" />}>
      <ScreenScroll isAboveFooter>
        <NearerCityNotice position={position} />
        {plannerSupported ? (
          <>
            <TripEnds reading={reading} />
            <WhenPicker when={when} onChange={picked => change({ when: picked })} />
            <GroupLabel label="Travel by" />
            <ModeSwitches />
            <SavedPlaces onChoose={planFromHereNow} />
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
        <Button label="Plan" disabled={!plannerSupported} onPress={planAsFilledIn} />
      </ScreenFooter>
    </Screen>
  );
}
