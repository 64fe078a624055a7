import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(colors => ({
  line: { height: 1, backgroundColor: colors.divider },
}));
