import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Tappable } from '../../components/Tappable';
import { usePlan } from '../../context/PlanContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LocationReading } from '../../services/Locator';
import { useRoom } from '../../theme';
import { facts } from '../../wording/phrases';

interface TripEndsProps {
  reading: LocationReading | undefined;
}

const ENDS = {
  origin: { label: 'From', prompt: 'Where from?', icon: 'circle-slice-8' },
  destination: { label: 'To', prompt: 'Where to?', icon: 'map-marker' },
} as const;

const WITHOUT_POSITION = { denied: 'Location is off', noFix: 'No position yet' };

export function TripEnds({ reading }: TripEndsProps): ReactElement {
  const { origin, destination, change } = usePlan();
  return (
    <Card style={styles.card}>
      <View style={styles.ends}>
        <End which="origin" reading={reading} />
        <Divider />
        <End which="destination" reading={reading} />
      </View>
      <IconButton
        icon="swap-vertical"
        label="Swap start and destination"
        onPress={() => change({ origin: destination, destination: origin })}
      />
    </Card>
  );
}

function End({ which, reading }: TripEndsProps & { which: keyof typeof ENDS }): ReactElement {
  const navigation = useAppNavigation();
  const hasTile = useRoom() !== 'cramped';
  const end = usePlan()[which];
  const { label, prompt, icon } = ENDS[which];
  const obstacle =
    end === 'here' && reading && reading.status !== 'found'
      ? WITHOUT_POSITION[reading.status]
      : null;
  const chosenName = end === 'here' ? 'Current location' : end?.name;
  const name = obstacle ? undefined : chosenName;

  return (
    <Tappable
      aria-label={`${label}: ${name ?? prompt}`}
      onPress={() => navigation.navigate('Search', { purpose: which })}
      style={styles.end}>
      {hasTile && <IconTile icon={icon} />}
      <View style={styles.words}>
        <AppText variant="fact" color="caption">
          {facts(label, obstacle)}
        </AppText>
        <AppText variant="row" color={name ? 'text' : 'caption'}>
          {name ?? prompt}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  ends: { flex: 1, gap: 12 },
  end: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
