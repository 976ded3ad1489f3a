import type { ReactElement } from 'react';

import { useServices } from '../../hooks/appContext';
import type { DatePickerProps } from '../../platform/datePicker';
import { useTheme } from '../../theme/useTheme';

/** The platform's date or time picker, in the current color scheme. */
export function InlinePicker(props: Omit<DatePickerProps, 'isDark'>): ReactElement {
  const { DatePicker } = useServices().platform;
  return <DatePicker isDark={useTheme().isDark} {...props} />;
}
