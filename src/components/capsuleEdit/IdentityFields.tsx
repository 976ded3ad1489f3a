import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CAPSULE_TYPE_LABELS } from '../../domain/labels';
import { CAPSULE_TYPES } from '../../domain/types';
import type { CapsuleControl } from '../../hooks/useCapsuleForm';
import { buildChoices, SegmentedControl } from '../Choices';
import { Field } from '../Field';
import { MethodChips } from '../MethodChips';
import { TextField } from '../TextField';
import { ColorSwatches } from './ColorSwatches';

const TYPE_CHOICES = buildChoices(CAPSULE_TYPES, CAPSULE_TYPE_LABELS);

export function IdentityFields({ control }: { control: CapsuleControl }): ReactElement {
  const type = useController({ control, name: 'type' }).field;
  const method = useController({ control, name: 'defaultMethod' }).field;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="As on the box"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="maker"
        label="Maker"
        note="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ColorSwatches control={control} />
      <Field label="Type" hint="Genuine capsules come from your machine’s own brand.">
        <SegmentedControl
          label="Type"
          choices={TYPE_CHOICES}
          value={type.value}
          onChange={type.onChange}
          hasCheckMark
        />
      </Field>
      <MethodChips label="Default method" value={method.value} onChange={method.onChange} />
    </>
  );
}
