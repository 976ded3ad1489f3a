/** Props of the inline date or time picker that the app shows inside its own sheets. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
}
