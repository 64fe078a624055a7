import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../../theme';

export interface CardProps extends ViewProps {
  /** `outlined` and `tinted` are for sheets, which are card-coloured themselves. */
  look?: 'raised' | 'outlined' | 'tinted';
}

export function Card({ look = 'raised', style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[look], style]} {...rest} />;
}

const useStyles = themedStyles(colors => ({
  card: { padding: space.inCard, gap: 12, borderRadius: radius.card, backgroundColor: colors.card },
  raised: { boxShadow: `0 2px 6px ${colors.shadow}` },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  tinted: { backgroundColor: colors.accentTint },
}));
