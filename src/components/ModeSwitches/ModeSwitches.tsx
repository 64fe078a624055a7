import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { usePlan } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { MODE_NAMES } from '../../wording/lines';
import { Chip } from '../Chip';
import { SideScroller } from '../SideScroller';

/** One chip for each mode that the region has. */
export function ModeSwitches(): ReactElement {
  const { modesOff, switchOff } = usePlan();
  const { modes } = useRegion().timetable.info;
  return (
    <SideScroller>
      {modes.map(mode => (
        <Chip
          key={mode}
          role="switch"
          label={MODE_NAMES[mode]}
          isOn={!modesOff.includes(mode)}
          onPress={() => switchOff(xor(modesOff, [mode]))}
        />
      ))}
    </SideScroller>
  );
}
