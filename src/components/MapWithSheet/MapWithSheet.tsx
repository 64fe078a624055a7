import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MapScene } from '../../services/StreetMap';
import { radius, space, themedStyles } from '../../theme';
import type { Bounds } from '../../transit/geo';
import type { Place } from '../../transit/timetable/types';
import { BackButton } from '../BackButton';
import { Row } from '../Row';
import { StreetMapOffer, TransitMap } from '../TransitMap';
import { SheetHandle } from './SheetHandle';
import { FocusContext } from './ShowOnMap';
import { SNAP, useMapLayout } from './useMapLayout';

export interface MapWithSheetProps extends PropsWithChildren {
  scene: MapScene;
  landmarks?: Place[];
  mapLabel: string;
  /** How much of the screen the map has until the sheet is pulled up or down. */
  mapShare: number;
  action?: ReactNode;
  /** Lies over the end of the sheet. */
  footer?: ReactNode;
}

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
  const [focus, setFocus] = useState<Bounds | null>(null);
  const [isLowered, setIsLowered] = useState(false);
  const { buttonsTop, underButtons, snapPoints, frame, padding } = useMapLayout(
    mapShare,
    isLowered,
  );

  return (
    <View style={styles.screen}>
      <TransitMap
        label={mapLabel}
        scene={scene}
        landmarks={landmarks}
        frame={frame}
        padding={padding}
        focus={focus}
        onReframe={() => setFocus({ ...scene.bounds })}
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
        index={SNAP.halfway}
        onChange={index => setIsLowered(index === SNAP.lowered)}
        topInset={underButtons}
        enableDynamicSizing={false}
        animateOnMount={false}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}>
        <FocusContext value={setFocus}>{children}</FocusContext>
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
    boxShadow: `0 -1px 0 ${colors.divider}, 0 -4px 20px ${colors.shadow}`,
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
