import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { hasDecimals } from '../domain/currency';
import { useEnvironment } from '../hooks/appContext';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  note?: string;
  hint?: string;
}

/** A labelled input bound to a form field. A failed submission focuses the first invalid one. */
export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, note, hint, accessibilityLabel, onChangeText, ...inputProps } =
    props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} note={note} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        label={accessibilityLabel ?? label}
        accessibilityHint={error?.message}
        value={value}
        isInvalid={error !== undefined}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...inputProps}
      />
    </Field>
  );
}

export function IntegerField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField keyboardType="number-pad" selectTextOnFocus {...props} />;
}

export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { currencySymbol, formatMoneyInput } = useEnvironment().formatter;
  return (
    <TextField
      keyboardType={hasDecimals(currencySymbol) ? 'decimal-pad' : 'number-pad'}
      selectTextOnFocus
      placeholder={formatMoneyInput(0)}
      leading={
        <Text variant="bodyLarge" color="mutedText" style={styles.symbol}>
          {currencySymbol}
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ symbol: { flexShrink: 0 } });
