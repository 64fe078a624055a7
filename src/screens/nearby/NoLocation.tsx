import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export interface NoLocationProps {
  status: 'denied' | 'noFix';
  onLocate: () => Promise<unknown>;
}

const REASONS = {
  denied:
    'Location is off, so Whistlestop cannot tell what is near you. Stops that you pin show here.',
  noFix:
    'Your phone has no position yet. That is usual underground. Elsewhere, check that its location is switched on.',
};

export function NoLocation({ status, onLocate }: NoLocationProps): ReactElement {
  const navigation = useAppNavigation();
  const { locator, openSystemSettings } = useServices();

  const turnOn = async (): Promise<unknown> =>
    (await locator.requestPermission()) === 'blocked' ? openSystemSettings() : onLocate();

  return (
    <Message icon="crosshairs-off" title="Pick a stop" body={REASONS[status]}>
      <Button
        label="Search for a stop"
        icon="magnify"
        onPress={() => navigation.navigate('Search', { purpose: 'stop' })}
      />
      <Button label="Choose a city" look="card" onPress={() => navigation.navigate('Regions')} />
      {status === 'denied' ? (
        <Button label="Turn on location" look="card" onPress={() => void turnOn()} />
      ) : (
        <Button label="Locate me again" look="card" onPress={() => void onLocate()} />
      )}
    </Message>
  );
}
