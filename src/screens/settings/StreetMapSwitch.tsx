import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/saved/useSetting';
import { radius, themedStyles } from '../../theme';

export function StreetMapSwitch(): ReactElement | null {
  const styles = useStyles();
  const [isOn, setIsOn] = useSetting('showStreetMap');
  if (!useServices().StreetMap) {
    return null;
  }
  return (
    <Card>
      <ListRow
        role="switch"
        aria-checked={isOn}
        icon="map-outline"
        title="Google Maps"
        onPress={() => setIsOn(!isOn)}
        trailing={
          <View style={[styles.track, isOn && styles.on]}>
            <View style={styles.knob} />
          </View>
        }
      />
      <AppText variant="small" color="secondary">
        Replaces the offline map. Google then sees the area on screen and details of your phone. For
        a trip, that area shows roughly where it starts and ends.
      </AppText>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  track: { width: 44, padding: 3, borderRadius: radius.pill, backgroundColor: colors.faint },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.card },
}));
