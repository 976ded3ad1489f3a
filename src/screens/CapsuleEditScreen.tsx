import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { AppearanceCard } from '../components/capsuleEdit/AppearanceCard';
import { IdentityFields } from '../components/capsuleEdit/IdentityFields';
import { ManageSection } from '../components/capsuleEdit/ManageSection';
import { StockFields } from '../components/capsuleEdit/StockFields';
import { StackHeader } from '../components/Headers';
import { Column } from '../components/Layout';
import { FormScreen } from '../components/Screen';
import { useCapsuleForm } from '../hooks/useCapsuleForm';
import type { ScreenProps } from '../navigation/types';

export function CapsuleEditScreen({ route }: ScreenProps<'CapsuleEdit'>): ReactElement {
  const form = useCapsuleForm(route.params?.capsuleId);
  const { capsule, control } = form;
  return (
    <FormScreen
      header={<StackHeader title={capsule ? 'Edit capsule' : 'New capsule'} />}
      footer={<Button label="Save" onPress={form.save} />}
    >
      <Column gap="lg">
        <AppearanceCard control={control} photo={form.photo} />
        <IdentityFields control={control} />
      </Column>
      <StockFields form={form} />
      {capsule && <ManageSection capsule={capsule} onDeleted={form.disableDiscardGuard} />}
    </FormScreen>
  );
}
