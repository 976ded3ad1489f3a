import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useEnvironment, useSheets } from '../hooks/appContext';
import { Field } from './Field';
import { Icon } from './Icon';
import { useInputStyles } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** The date of a purchase: today or any earlier date. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
}: DateFieldProps<Values, Output>): ReactElement {
  const styles = useInputStyles();
  const { formatter, today } = useEnvironment();
  const { openSheet } = useSheets();
  const { value, onChange } = useController({ control, name }).field;
  const text = formatter.formatRelativeDate(value, today);

  async function chooseDate(): Promise<void> {
    Keyboard.dismiss();
    const date = await openSheet('date', { title: 'Bought on', date: value });
    if (date) onChange(date);
  }

  return (
    <Field label="Date">
      <Touchable label={`Date, ${text}`} onPress={chooseDate} style={styles.box}>
        <Icon name="calendar" size={18} color="mutedText" />
        <Text variant="bodyLarge">{text}</Text>
      </Touchable>
    </Field>
  );
}
