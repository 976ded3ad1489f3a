import type { ReactElement } from 'react';

import { METHOD_LABELS } from '../domain/labels';
import { METHODS, type Method } from '../domain/types';
import { buildChoices, ChipGroup } from './Choices';
import { Field } from './Field';

export const METHOD_CHOICES = buildChoices(METHODS, METHOD_LABELS);

interface MethodChipsProps {
  label?: string;
  value: Method;
  onChange: (method: Method) => void;
}

export function MethodChips({ label = 'Method', value, onChange }: MethodChipsProps): ReactElement {
  return (
    <Field label={label}>
      <ChipGroup label={label} choices={METHOD_CHOICES} value={value} onChange={onChange} />
    </Field>
  );
}
