import type { ReactElement } from 'react';

import { isLocalDate, toInstant, toLocalDate, toLocalTime } from '../../src/domain/calendar';
import type { DatePickerProps } from '../../src/platform/datePicker';
import { COLOR_SCHEMES } from '../../src/theme/colors';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const colors = COLOR_SCHEMES[props.isDark ? 'dark' : 'light'];

  function handleChange(text: string): void {
    const [hour, minute] = text.split(':').map(Number);
    if (mode === 'date' && isLocalDate(text)) onChange(new Date(toInstant(text, 12)));
    if (mode === 'time' && text) onChange(new Date(toInstant(toLocalDate(value), hour, minute)));
  }

  return (
    <input
      type={mode}
      aria-label={props.accessibilityLabel}
      defaultValue={mode === 'date' ? toLocalDate(value) : toLocalTime(value.getTime())}
      min={minimumDate && toLocalDate(minimumDate)}
      max={maximumDate && toLocalDate(maximumDate)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        padding: '14px 16px',
        border: `1px solid ${colors.outline}`,
        borderRadius: 16,
        background: colors.inset,
        color: colors.text,
        font: '16px Figtree-Regular',
      }}
    />
  );
}
