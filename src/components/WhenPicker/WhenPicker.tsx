import { useState, type ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import type { When } from '../../transit/planner/question';
import { clockTime, dayText } from '../../transit/time/format';
import { HOUR, MINUTE } from '../../transit/time/units';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';

const SEGMENTS = [
  { value: 'now', label: 'Leave now' },
  { value: 'departAt', label: 'Depart at' },
  { value: 'arriveBy', label: 'Arrive by' },
] as const;

const ROUND_TO_SECONDS = 5 * MINUTE;

export interface WhenPickerProps {
  when: When;
  onChange: (when: When) => void;
}

export function WhenPicker({ when, onChange }: WhenPickerProps): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const { zone } = useRegion();
  const zoneNote = useZoneNote(when.mode === 'now' ? {} : { from: when.time });
  const [isPicking, setIsPicking] = useState(false);

  const chooseMode = (mode: When['mode']): void => {
    const soon = clock.now() + (mode === 'arriveBy' ? HOUR : 0);
    const time =
      when.mode === 'now' ? Math.ceil(soon / ROUND_TO_SECONDS) * ROUND_TO_SECONDS : when.time;
    setIsPicking(false);
    onChange(mode === 'now' ? { mode } : { mode, time });
  };

  return (
    <Card>
      <SegmentedControl segments={SEGMENTS} chosen={when.mode} onChoose={chooseMode} />
      {when.mode !== 'now' && (
        <ListRow
          icon="clock-outline"
          title={`${dayText(zone, when.time, clock.now())} ${clockTime(zone, when.time)}`}
          caption={zoneNote ?? undefined}
          trailing={<Icon name={isPicking ? 'chevron-up' : 'pencil-outline'} />}
          onPress={() => setIsPicking(!isPicking)}
        />
      )}
      {when.mode !== 'now' && isPicking && (
        <DateTimePicker
          value={when.time}
          timeZoneName={zone.name}
          hourCycle={zone.hourCycle}
          onChange={time => onChange({ ...when, time })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
