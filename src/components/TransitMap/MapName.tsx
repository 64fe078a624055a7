import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NamedSpot } from '../../map/placeNames';
import { radius, themedStyles } from '../../theme';
import type { Box } from '../../transit/map/world';
import { AppText } from '../AppText';

/** Part of the drawing, so it keeps its size. The sheet repeats the name at the rider's text size. */
export function MapName({ name, x, y, width, height }: Box & NamedSpot): ReactElement {
  return (
    <View aria-hidden style={[useStyles().plate, { left: x, top: y, width, height }]}>
      <AppText variant="tag" numberOfLines={1} allowFontScaling={false}>
        {name}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  plate: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
