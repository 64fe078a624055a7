import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapScene } from '../../services/StreetMap';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import type { Place } from '../../transit/timetable/types';
import { BackButton } from '../BackButton';
import { Row } from '../Row';
import { NAME_HEADROOM, StreetMapOffer, TransitMap } from '../TransitMap';
import { SheetHandle } from './SheetHandle';

export interface MapWithSheetProps extends PropsWithChildren {
  scene: MapScene;
  landmarks?: Place[];
  mapLabel: string;
  /** How much of the screen the map has until the sheet is pulled up. */
  mapShare: number;
  action?: ReactNode;
  /** Lies over the end of the sheet. */
  footer?: ReactNode;
}

const BUTTON_MARGIN = 12;
const MAP_MARGIN = 30;

/** A map under floating buttons, and a sheet whose child is one of the library's scroll views. */
export function MapWithSheet({
  scene,
  landmarks,
  mapLabel,
  mapShare,
  action,
  footer,
  children,
}: MapWithSheetProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useSafeAreaFrame();
  const buttonsTop = useSafeAreaInsets().top + BUTTON_MARGIN;
  const underButtons = buttonsTop + TOUCH_TARGET + BUTTON_MARGIN;

  const { frame, padding, snapPoints } = useMemo(
    () => ({
      // The map goes on behind the sheet's round corners.
      frame: { width, height: underButtons + (height - underButtons) * mapShare + radius.sheet },
      padding: {
        top: landmarks ? underButtons - BUTTON_MARGIN / 2 + NAME_HEADROOM : underButtons + 8,
        right: MAP_MARGIN,
        bottom: radius.sheet + MAP_MARGIN,
        left: MAP_MARGIN,
      },
      snapPoints: [`${100 - mapShare * 100}%`, '100%'],
    }),
    [width, height, underButtons, mapShare, landmarks],
  );

  return (
    <View style={styles.screen}>
      <TransitMap
        label={mapLabel}
        scene={scene}
        landmarks={landmarks}
        frame={frame}
        padding={padding}
      />
      <Row style={[styles.buttons, { top: buttonsTop }]}>
        <BackButton />
        <Row style={styles.actions}>
          <StreetMapOffer />
          {action}
        </Row>
      </Row>
      <BottomSheet
        // Left accessible, the sheet would be one element to VoiceOver, with its contents hidden.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        snapPoints={snapPoints}
        topInset={underButtons}
        enableDynamicSizing={false}
        animateOnMount={false}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}>
        {children}
      </BottomSheet>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** The library's own is announced as a control, though it does nothing. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().sheet]} />;
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  buttons: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexShrink: 1 },
  sheet: {
    pointerEvents: 'none',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
  },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
