import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { toDate, toInstant } from '../transit/time/units';

/** iOS has no 24-hour switch: the wheel follows its locale. */
const WHEEL_LOCALES = { 12: 'en_US_POSIX', 24: 'en_GB' };

function IosWheel({
  value,
  timeZoneName,
  hourCycle = 24,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode="datetime"
      display="spinner"
      locale={WHEEL_LOCALES[hourCycle]}
      timeZoneName={timeZoneName}
      value={toDate(value)}
      onValueChange={(_, date) => onChange(toInstant(date))}
    />
  );
}

/** Opened once, since reopening on each render would undo what the rider has picked so far. */
function AndroidDialogs({
  value,
  timeZoneName,
  hourCycle = 24,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const [firstValue] = useState(value);
  const report = useEffectEvent((date: Date) => onChange(toInstant(date)));
  const askToClose = useEffectEvent(onClose);

  useEffect(() => {
    let isMounted = true;

    function close(): void {
      if (isMounted) {
        askToClose();
      }
    }

    function ask(mode: 'date' | 'time', from: Date, onPicked: (date: Date) => void): void {
      DateTimePickerAndroid.open({
        mode,
        value: from,
        timeZoneName,
        is24Hour: hourCycle === 24,
        onValueChange: (_, date) => onPicked(date),
        onDismiss: close,
        onError: close,
      });
    }

    ask('date', toDate(firstValue), day =>
      ask('time', day, time => {
        report(time);
        close();
      }),
    );

    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, [firstValue, timeZoneName, hourCycle]);

  return null;
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosWheel {...props} /> : <AndroidDialogs {...props} />;
}
