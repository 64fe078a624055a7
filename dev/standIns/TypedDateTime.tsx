import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useRegion } from '../../src/context/RegionContext';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { radius, textStyles, themedStyles } from '../../src/theme';
import { clockTime } from '../../src/transit/time/format';
import { HOUR, isoDay, MINUTE, parseDay } from '../../src/transit/time/units';
import { instantAt, localDay } from '../../src/transit/time/zone';

/** Stands in for the phone's picker: type `2027-01-08 09:00`. */
export function TypedDateTime({ value, onChange }: DateTimePickerProps): ReactElement {
  const { zone } = useRegion();
  const read = (text: string): void => {
    const [, date = '', hours, minutes] = /^(\S+) ([01]\d|2[0-3]):([0-5]\d)$/.exec(text) ?? [];
    const day = parseDay(date);
    if (day !== null) {
      onChange(instantAt(zone, day, Number(hours) * HOUR + Number(minutes) * MINUTE));
    }
  };
  return (
    <TextInput
      aria-label="Date and time"
      defaultValue={`${isoDay(localDay(zone, value))} ${clockTime({ ...zone, hourCycle: 24 }, value)}`}
      onChangeText={read}
      style={[textStyles.row, useStyles().field]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    padding: 14,
    borderRadius: radius.field,
    color: colors.text,
    backgroundColor: colors.page,
  },
}));
