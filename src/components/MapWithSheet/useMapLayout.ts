import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Frame } from '../../map/camera';
import { NAME_HEADROOM } from '../../map/placeNames';
import type { MapPadding } from '../../services/StreetMap';
import { radius, space, TOUCH_TARGET } from '../../theme';

/** The sheet's resting places, by their index in `snapPoints`. */
export const SNAP = { lowered: 0, halfway: 1, raised: 2 };

const BUTTON_MARGIN = 12;
const MAP_MARGIN = 30;

/** Room for the zoom buttons and the credit under them. */
const MIN_MAP_HEIGHT = 124;

/** Room for the handle, a title and a footer. */
const LOWERED_HEIGHT = 190;

interface MapLayout {
  buttonsTop: number;
  underButtons: number;
  snapPoints: (number | string)[];
  frame: Frame;
  padding: MapPadding;
}

/** Shares the screen between the top buttons, the map and the sheet. */
export function useMapLayout(mapShare: number, isLowered: boolean): MapLayout {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const buttonsTop = top + BUTTON_MARGIN;
  const underButtons = buttonsTop + TOUCH_TARGET + BUTTON_MARGIN;
  const room = height - underButtons;
  const halfway = Math.round(room - Math.max(room * mapShare, MIN_MAP_HEIGHT));
  const lowered = Math.min(LOWERED_HEIGHT + bottom, halfway - TOUCH_TARGET);
  // The map goes on behind the sheet's round corners.
  const mapHeight = height - (isLowered ? lowered : halfway) + radius.sheet;

  return {
    buttonsTop,
    underButtons,
    snapPoints: useMemo(() => [lowered, halfway, '100%'], [lowered, halfway]),
    frame: useMemo(() => ({ width, height: mapHeight }), [width, mapHeight]),
    padding: useMemo(
      () => ({
        top: underButtons - BUTTON_MARGIN + NAME_HEADROOM,
        right: space.gutter + TOUCH_TARGET + space.gutter,
        bottom: radius.sheet + MAP_MARGIN,
        left: MAP_MARGIN,
      }),
      [underButtons],
    ),
  };
}
