import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { AppText } from '../AppText';
import type { Box, NamedSpot } from './placeNames';

/** Part of the drawing, so it keeps its size. The sheet has the same names in the rider's. */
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
