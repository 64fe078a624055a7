import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/saved/useSetting';
import { radius, themedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

/** It floats over the map, so it has little room to grow. */
const MAX_SCALE = 1.2;

export function StreetMapOffer(): ReactElement | null {
  const styles = useStyles();
  const { StreetMap } = useServices();
  const [isAllowed, allow] = useSetting('showStreetMap');
  if (!StreetMap || isAllowed) {
    return null;
  }
  return (
    <Tappable onPress={() => allow(true)} style={styles.offer}>
      <AppText
        variant="tag"
        color="accentText"
        style={styles.text}
        maxFontSizeMultiplier={MAX_SCALE}>
        Use Google Maps
      </AppText>
      <AppText variant="tag" color="caption" style={styles.text} maxFontSizeMultiplier={MAX_SCALE}>
        It sees this area
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  offer: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  text: { textAlign: 'center' },
}));
