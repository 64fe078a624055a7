import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PromptSheet } from '../../components/PromptSheet';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave, showToast } from '../../lib/toast';
import type { ChosenTrip } from '../../transit/following/trip';

export interface FollowButtonProps {
  trip: ChosenTrip;
  /** This trip, another, or none. */
  followed: ChosenTrip | null;
}

const REFUSALS = {
  notificationsDenied: {
    icon: 'bell-off-outline',
    title: 'Notifications are off',
    body: 'This trip is not being followed, because Whistlestop could not warn you before your stops. Allow notifications in your phone’s settings.',
  },
  alarmsDenied: {
    icon: 'alarm-off',
    title: 'Alarms are off',
    body: 'This trip is not being followed yet. Android delivers a warning on time only if Whistlestop is allowed to set alarms and reminders.',
  },
} as const;

export function FollowButton({ trip, followed }: FollowButtonProps): ReactElement {
  const { notifications, openSystemSettings } = useServices();
  const { follower } = useStores();
  const [isInSettings, setIsInSettings] = useState(false);

  const {
    mutate: follow,
    data: outcome,
    reset,
    isPending,
  } = useMutation({
    mutationFn: async () => {
      const result = await follower.follow(trip);
      if (result === 'following') {
        const dropped = followed
          ? `Your other trip to ${followed.request.destination.name} is no longer followed. `
          : '';
        showToast(`${dropped}You will be warned 2 minutes before you get off.`);
      }
      return result;
    },
    onError: () => showToast('The warnings could not be set, so this trip is not being followed.'),
  });

  // The rider went to allow it, so carry on when they come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && isInSettings) {
        setIsInSettings(false);
        follow();
      }
    });
    return () => subscription.remove();
  }, [isInSettings, follow]);

  const openSettings = (): void => {
    setIsInSettings(true);
    void (outcome === 'alarmsDenied' ? notifications.openAlarmSettings() : openSystemSettings());
  };

  if (followed?.itinerary.id === trip.itinerary.id) {
    return (
      <Button
        label="Stop following"
        icon="bell-off-outline"
        look="quiet"
        onPress={() => reportFailedSave(follower.stop())}
      />
    );
  }
  return (
    <>
      {followed && (
        <AppText variant="small" color="secondary" style={styles.note}>
          This takes the place of your followed trip to {followed.request.destination.name}.
        </AppText>
      )}
      <Button
        label="Follow trip"
        icon="bell-ring-outline"
        disabled={isPending}
        onPress={() => follow()}
      />
      {outcome && outcome !== 'following' && (
        <PromptSheet
          {...REFUSALS[outcome]}
          confirmLabel="Open settings"
          onConfirm={openSettings}
          onClose={reset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
