import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
import type { Camera } from '../../map/camera';
import { scaleOf } from '../../map/scale';
import { radius, themedStyles } from '../../theme';
import { distanceText } from '../../wording/distances';
import { AppText } from '../AppText';
import { Row } from '../Row';

/** The scale, and the credit that OpenStreetMap's licence asks for. */
export function MapLegend({ camera }: { camera: Camera }): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const { baseMap } = useRegion();
  const { metres, width } = scaleOf(camera, units);
  const small = {
    variant: 'small',
    color: 'secondary',
    style: styles.text,
    allowFontScaling: false,
  } as const;
  return (
    <Row style={styles.legend}>
      <Row aria-hidden gap={5} style={styles.plate}>
        <View style={[styles.bar, { width }]} />
        <AppText testID="map-scale" {...small}>
          {distanceText(metres, units)}
        </AppText>
      </Row>
      {baseMap && (
        <View style={styles.plate}>
          <AppText {...small}>© OpenStreetMap contributors</AppText>
        </View>
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  legend: {
    position: 'absolute',
    left: 14,
    right: 14,
    bottom: radius.sheet + 4,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  plate: {
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: `${colors.mapLand}d9`,
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.secondary },
  text: { fontSize: 10, lineHeight: 15 },
}));
