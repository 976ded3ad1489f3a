import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { SheetProps } from '../../hooks/sheetTypes';
import { useRatingForm } from '../../hooks/useRatingForm';
import { Button } from '../Button';
import { Field } from '../Field';
import { MethodChips } from '../MethodChips';
import { StarInput } from '../Stars';
import { TextField } from '../TextField';
import { footerStyles, SheetLayout } from './SheetLayout';

export function RateSheet(props: SheetProps<'rate'>): ReactElement {
  const form = useRatingForm(props);
  const stars = useController({ control: form.control, name: 'stars' });
  return (
    <SheetLayout
      title="How was it?"
      subtitle={props.params.capsule.name}
      footer={
        <>
          {form.hasRating && (
            <Button
              label="Remove"
              accessibilityLabel="Remove rating"
              variant="destructiveText"
              icon="trash"
              style={footerStyles.button}
              onPress={form.remove}
            />
          )}
          <Button label="Save" style={footerStyles.button} onPress={form.save} />
        </>
      }
    >
      <MethodChips value={form.method} onChange={form.selectMethod} />
      <Field
        label="Stars"
        note={form.hasRating ? 'Replaces your earlier rating' : undefined}
        error={stars.fieldState.error?.message}
      >
        <StarInput stars={stars.field.value} onChange={stars.field.onChange} />
      </Field>
      <TextField
        control={form.control}
        name="note"
        label="Note"
        note="Optional"
        placeholder="What did you taste?"
        multiline
        submitBehavior="blurAndSubmit"
      />
    </SheetLayout>
  );
}
