import type { ReactElement } from 'react';
import { usePlan } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { MODE_NAMES } from '../../wording/lines';
import { Chip, type ChipProps } from '../Chip';
import { MODE_ICONS } from '../Icon';

export interface ModeSwitchesProps {
  hasIcons?: boolean;
  chipStyle?: ChipProps['style'];
}

/** One chip for each mode that the region has. The caller lays them out. */
export function ModeSwitches({ hasIcons, chipStyle }: ModeSwitchesProps): ReactElement[] {
  const { modesOff, switchOff } = usePlan();
  return useRegion().timetable.info.modes.map(mode => {
    const isOn = !modesOff.includes(mode);
    return (
      <Chip
        key={mode}
        role="switch"
        label={MODE_NAMES[mode]}
        icon={hasIcons ? MODE_ICONS[mode] : undefined}
        isOn={isOn}
        style={chipStyle}
        onPress={() =>
          switchOff(isOn ? [...modesOff, mode] : modesOff.filter(other => other !== mode))
        }
      />
    );
  });
}
