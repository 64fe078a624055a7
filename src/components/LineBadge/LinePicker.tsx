import { uniqBy, xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { radius, themedStyles } from '../../theme';
import { lineName } from '../../transit/timetable/lineName';
import type { Route } from '../../transit/timetable/types';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { LineBadge, MAX_SHORT_NAME } from './LineBadge';

export interface LinePickerProps {
  routes: readonly Route[];
  /** Names of lines. */
  chosen: readonly string[];
  onChoose: (lines: string[]) => void;
  /** With fewer lines than this it is left out, unless one of them is chosen. */
  minLines: number;
}

/** All of a station's badges at once. A tap on one adds its line to the choice or takes it out. */
export function LinePicker({
  routes,
  chosen,
  onChoose,
  minLines,
}: LinePickerProps): ReactElement | null {
  const styles = useStyles();
  const lines = uniqBy(routes, lineName);
  const isNarrowed = lines.length > 1 && lines.some(route => chosen.includes(lineName(route)));
  if (lines.length < minLines && !isNarrowed) {
    return null;
  }
  return (
    <Row wraps gap={0} style={styles.tray}>
      {lines.map(route => {
        const name = lineName(route);
        const isChosen = chosen.includes(name);
        return (
          <Tappable
            key={name}
            role="switch"
            aria-label={`Only ${name}`}
            aria-checked={isChosen}
            onPress={() => onChoose(xor(chosen, [name]))}
            style={[styles.choice, isChosen && styles.chosen]}>
            <LineBadge
              route={route}
              size={name.length > MAX_SHORT_NAME ? 'small' : 'regular'}
              isBrief
            />
          </Tappable>
        );
      })}
      {isNarrowed && (
        <Tappable onPress={() => onChoose([])} style={styles.choice}>
          <AppText variant="control" color="accentText">
            All lines
          </AppText>
        </Tappable>
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  tray: {
    alignSelf: 'flex-start',
    marginTop: 4,
    paddingHorizontal: 4,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
  choice: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 1,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
