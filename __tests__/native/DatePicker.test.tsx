import { expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import NativeDatePicker, { type DatePickerProps as NativeProps } from 'react-native-date-picker';

import type { DatePickerProps } from '../../src/platform/datePicker';
import { DatePicker } from '../../src/platform/native/DatePicker';

jest.mock('react-native-date-picker', () => ({ __esModule: true, default: jest.fn(() => null) }));

/** Renders the adapter and returns the props that the library receives. */
function renderPicker(props: Partial<DatePickerProps> = {}): NativeProps {
  render(
    <DatePicker
      mode="time"
      value={new Date(2027, 0, 11)}
      isDark={false}
      accessibilityLabel="Time"
      onChange={() => {}}
      {...props}
    />,
  );
  return jest.mocked(NativeDatePicker).mock.lastCall?.[0] as NativeProps;
}

it.each([
  [false, 'light'],
  [true, 'dark'],
])('maps isDark %s to the %s theme', (isDark, expectedTheme) => {
  expect(renderPicker({ isDark }).theme).toBe(expectedTheme);
});

it('leaves the 12/24-hour format to the device', () => {
  const nativeProps = renderPicker();

  expect(nativeProps.is24hourSource).toBe('device');
  expect(nativeProps.locale).toBeUndefined();
});

it('reports the picked date', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 0, 10, 9, 30);

  renderPicker({ onChange }).onDateChange?.(pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
