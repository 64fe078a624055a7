import type { ReactElement } from 'react';
import { useModeFilter } from '../../hooks/useModeFilter';
import { MODE_ICONS, MODE_NAMES } from '../../lib/lines';
import { useRoom } from '../../theme';
import { MODE_FILTERS } from '../../transit/modes';
import { Chip } from '../Chip';
import { SideScroller } from '../SideScroller';

export function ModeChips(): ReactElement {
  const [chosen, choose] = useModeFilter();
  // Without their icons, all four fit across a small phone.
  const hasIcons = useRoom() === 'wide';
  return (
    <SideScroller role="radiogroup" aria-label="Filter departures">
      {MODE_FILTERS.map(filter => (
        <Chip
          key={filter}
          role="radio"
          label={MODE_NAMES[filter]}
          icon={hasIcons ? MODE_ICONS[filter] : undefined}
          isOn={filter === chosen}
          onPress={() => choose(filter)}
        />
      ))}
    </SideScroller>
  );
}
