import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY, HOUR, parseInstant, toDate } from '../transit/time/units';
import { DateTimePicker } from './DateTimePicker';

const START = parseInstant('2027-01-08T09:00:00+09:00');

function show(hourCycle = 24) {
  const props = {
    value: START,
    timeZoneName: 'Asia/Tokyo',
    hourCycle,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DateTimePicker {...props} />);
  return props;
}

describe('on iOS', () => {
  test("one 24-hour wheel shows the date and time in the region's zone", () => {
    show();
    expect(screen.root.props).toMatchObject({
      date: START * 1000,
      mode: 'datetime',
      displayIOS: 'spinner',
      locale: 'en_GB',
      timeZoneName: 'Asia/Tokyo',
    });
  });

  test('the wheel has am and pm for a 12-hour clock', () => {
    show(12);
    expect(screen.root.props.locale).toBe('en_US_POSIX');
  });

  test('a turn of the wheel is reported', () => {
    const { onChange } = show();
    screen.root.props.onChange({ nativeEvent: { timestamp: (START + HOUR) * 1000 } });
    expect(onChange).toHaveBeenCalledWith(START + HOUR);
  });
});

describe('on Android', () => {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const pick = instant => dialog().onValueChange({}, toDate(instant));

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  });

  afterEach(() => {
    screen.unmount();
    jest.restoreAllMocks();
  });

  test("the time is asked for on the chosen date, in the region's zone and 24 hours", () => {
    show();
    pick(START + DAY);
    expect(DateTimePickerAndroid.open.mock.calls.flat()).toMatchObject([
      { mode: 'date', value: toDate(START), timeZoneName: 'Asia/Tokyo' },
      { mode: 'time', value: toDate(START + DAY), timeZoneName: 'Asia/Tokyo', is24Hour: true },
    ]);
  });

  test('the time dialog has am and pm for a 12-hour clock', () => {
    show(12);
    pick(START);
    expect(dialog()).toMatchObject({ mode: 'time', is24Hour: false });
  });

  test('the two dialogs end in one report and a request to close', () => {
    const { onChange, onClose } = show();
    pick(START + DAY);
    pick(START + DAY + HOUR);
    expect(onChange.mock.calls).toEqual([[START + DAY + HOUR]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('cancelling the time closes with no change', () => {
    const { onChange, onClose } = show();
    pick(START + DAY);
    dialog().onDismiss();
    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a render behind the dialog does not reopen it', () => {
    const props = show();
    screen.rerender(<DateTimePicker {...props} value={START + 1} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting takes the dialog away quietly', () => {
    const { onClose } = show();
    screen.rerender(<></>);
    dialog().onDismiss();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onClose).not.toHaveBeenCalled();
  });
});
