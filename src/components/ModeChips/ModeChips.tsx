import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MODE_FILTERS, type ModeFilter } from '../../transit/modes';
import { MODE_NAMES } from '../../wording/lines';
import { Chip } from '../Chip';
import { MODE_ICONS } from '../Icon';
import { SideScroller } from '../SideScroller';

export interface ModeChipsProps {
  chosen: ModeFilter;
  onChoose: (filter: ModeFilter) => void;
}

/** On the smallest phones the icons would push Bus out of sight. */
const MIN_WIDTH_FOR_ICONS = 350;

export function ModeChips({ chosen, onChoose }: ModeChipsProps): ReactElement {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <SideScroller role="radiogroup" aria-label="Filter departures">
      {MODE_FILTERS.map(filter => (
        <Chip
          key={filter}
          role="radio"
          label={MODE_NAMES[filter]}
          icon={hasIcons ? MODE_ICONS[filter] : undefined}
          isOn={filter === chosen}
          style={styles.chip}
          onPress={() => onChoose(filter)}
        />
      ))}
    </SideScroller>
  );
}

// Chips grow to fill the row. This is the least, with which all four fit a 360 pt screen.
const styles = StyleSheet.create({ chip: { paddingHorizontal: 5 } });
