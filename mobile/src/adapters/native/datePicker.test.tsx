import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { nativeDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the picker of the platform under test and returns the options that the library received. */
function openPicker(date) {
  if (nativeDatePicker.kind === 'dialog') {
    const selectedDate = nativeDatePicker.pickDate(date);
    return { options: DateTimePickerAndroid.open.mock.lastCall[0], selectedDate };
  }
  const selectedDate = new Promise(resolve =>
    render(<nativeDatePicker.Calendar date={date} onChange={resolve} />),
  );
  return { options: DateTimePicker.mock.lastCall[0], selectedDate };
}

describe('nativeDatePicker', () => {
  it('opens at local midnight of the date', () => {
    expect(openPicker('2026-03-01').options.value).toEqual(new Date(2026, 2, 1));
  });

  it('reports the local date of the selection', async () => {
    const { options, selectedDate } = openPicker('2026-03-01');

    options.onValueChange({}, new Date(2026, 11, 31, 23, 30));

    expect(await selectedDate).toBe('2026-12-31');
  });
});
