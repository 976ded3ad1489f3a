import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

import type { DatePickerProps } from '../datePicker';

/** The theme's outline colors, for the lines around Android's selected row. */
const DIVIDER_COLORS = { light: '#CEC1B3', dark: '#4B4339' };

/** Mount one at a time: on Android, each instance removes the event listeners of the others. */
export function DatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const theme = isDark ? 'dark' : 'light';
  return (
    <NativeDatePicker
      mode={mode}
      date={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onDateChange={onChange}
      // iOS follows the device's 12/24-hour setting as long as no `locale` is passed.
      is24hourSource="device"
      theme={theme}
      dividerColor={DIVIDER_COLORS[theme]}
      accessibilityLabel={accessibilityLabel}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
