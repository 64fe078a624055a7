import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSlidingPill } from '../animations/useSlidingPill';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Row';
import { Tappable } from '../components/Tappable';
import { radius, tabBar, themedStyles } from '../theme';
import type { TabRoutes } from './types';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Nearby: 'map-marker-radius-outline',
  Plan: 'transit-connection-variant',
  Alerts: 'bell-outline',
  Settings: 'cog-outline',
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const pill = useSlidingPill();

  return (
    <View style={[styles.bar, { bottom: Math.max(insets.bottom, tabBar.minMargin) }]}>
      <Row role="tablist" gap={4}>
        <Animated.View style={[styles.pill, pill.style]} />
        {state.routes.map(({ key, name }, index) => {
          const isChosen = index === state.index;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isChosen}
              onPress={() => navigation.navigate(name)}
              // A tab grows by its label when it is chosen, and so reports a new layout.
              onLayout={event => (isChosen ? pill.moveTo(event) : undefined)}
              style={styles.tab}>
              <Icon
                name={ICONS[name as keyof TabRoutes]}
                color={isChosen ? 'onAccent' : 'caption'}
              />
              {isChosen && (
                <AppText variant="control" color="onAccent" maxFontSizeMultiplier={1.3}>
                  {name}
                </AppText>
              )}
            </Tappable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: tabBar.height,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 8px 20px 4px ${colors.shadow}`,
  },
  pill: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  tab: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 15 },
}));
