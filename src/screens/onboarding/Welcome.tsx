import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { Screen, ScreenFooter, ScreenScroll } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useRoom } from '../../theme';
import { NetworkPicture } from './NetworkPicture';

export function Welcome({ onDone }: { onDone: () => void }): ReactElement {
  const { locator } = useServices();
  const isCramped = useRoom() === 'cramped';
  return (
    <Screen>
      <ScreenScroll isAboveFooter>
        {!isCramped && <NetworkPicture />}
        <AppText variant="groupLabel" color="accentText">
          Whistlestop
        </AppText>
        <Heading variant="hero" title="Open it, and know when to leave" />
        <AppText color="secondary">
          Whistlestop uses your location, only while it is open, to show the departures near you and
          how long the walk is.
        </AppText>
        <AppText color="secondary">
          Your position and the trips that you plan stay on this phone. There is no account, and
          trips are planned with no signal.
        </AppText>
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label="Use my location"
          icon="crosshairs-gps"
          onPress={() => void locator.requestPermission().finally(onDone)}
        />
        <Button label="Not now" look="card" onPress={onDone} />
      </ScreenFooter>
    </Screen>
  );
}
