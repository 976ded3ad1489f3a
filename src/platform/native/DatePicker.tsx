import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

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
  // Without it, the enclosing sheet's pan gesture takes a vertical drag away from the wheels.
  const wheelGesture = Gesture.Native().shouldActivateOnStart(true).disallowInterruption(true);
  const theme = isDark ? 'dark' : 'light';
  return (
    <GestureDetector gesture={wheelGesture}>
      <View collapsable={false}>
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
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
