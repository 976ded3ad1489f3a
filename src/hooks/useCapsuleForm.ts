import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { findUnusedPreset } from '../domain/colors';
import {
  createCapsuleFormSchema,
  type CapsuleFormValues,
  type CapsuleInput,
} from '../domain/forms';
import { DEFAULT_PODS_PER_PACK } from '../domain/limits';
import { createCapsule, updateCapsule } from '../services/capsules';
import type { ServiceContext } from '../services/context';
import {
  loadActiveCapsules,
  loadCapsules,
  type CapsuleSummary,
} from '../services/queries/capsules';
import { loadSettings } from '../services/queries/settings';
import { useAppNavigation, useEnvironment, useServices } from './appContext';
import { useSubmitOnce } from './useAction';
import { usePhotoField, type PhotoField } from './useCapsuleAppearance';
import { useScreenDiscardGuard } from './useDiscardGuard';
import { useInitialQuery } from './useQuery';
import { useUnlockGate } from './useUnlockGate';

export type CapsuleControl = Control<CapsuleFormValues, unknown, CapsuleInput>;

export interface CapsuleForm {
  control: CapsuleControl;
  /** The capsule as it was when the form opened; undefined for a new one. */
  capsule: CapsuleSummary | undefined;
  photo: PhotoField;
  /** Copies the pack size into the stock field until that field has been typed in. */
  handlePackSizeChange(text: string): void;
  handleStockChange(): void;
  disableDiscardGuard(): void;
  save(): void;
}

function loadInitialState(
  context: ServiceContext,
  capsuleId: string | undefined,
): { capsule: CapsuleSummary | undefined; values: CapsuleFormValues } {
  const capsule = capsuleId ? loadCapsules(context, capsuleId)[0] : undefined;
  const values: CapsuleFormValues = {
    name: capsule?.name ?? '',
    maker: capsule?.maker ?? '',
    type: capsule?.type ?? 'genuine',
    defaultMethod: capsule?.defaultMethod ?? 'espresso',
    color:
      capsule?.color ?? findUnusedPreset(loadActiveCapsules(context).map(({ color }) => color)),
    photo: { kind: 'unchanged' },
    stock: String(capsule?.stock ?? DEFAULT_PODS_PER_PACK),
    alertDays: String(capsule?.alertDays ?? loadSettings(context).defaultAlertDays),
    podsPerPack: String(DEFAULT_PODS_PER_PACK),
    packPriceMinor: '',
  };
  return { capsule, values };
}

export function useCapsuleForm(capsuleId: string | undefined): CapsuleForm {
  const services = useServices();
  const navigation = useAppNavigation();
  const { formatter } = useEnvironment();
  const { runWithinLimit } = useUnlockGate();
  const submitOnce = useSubmitOnce();
  const { capsule, values } = useInitialQuery(loadInitialState, capsuleId);
  const [wasStockTyped, setWasStockTyped] = useState(false);

  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: values,
    resolver: valibotResolver(
      createCapsuleFormSchema(formatter.currencySymbol, capsule?.stock ?? 0),
    ),
  });
  const photo = usePhotoField(control, capsule?.photoUri ?? null);
  const disableDiscardGuard = useScreenDiscardGuard(formState.isDirty);
  const { isSubmitted } = formState;

  async function writeCapsule(input: CapsuleInput): Promise<void> {
    if (!capsule) await createCapsule(services, input);
    else
      await updateCapsule(services, capsule.id, {
        ...input,
        stock: wasStockTyped ? input.stock : undefined,
      });
  }

  async function save(input: CapsuleInput): Promise<void> {
    if (!(await submitOnce(() => runWithinLimit(() => writeCapsule(input))))) return;
    disableDiscardGuard();
    navigation.goBack();
  }

  return {
    control,
    capsule,
    photo,
    disableDiscardGuard,
    handlePackSizeChange(text) {
      if (!wasStockTyped) setValue('stock', text.trim() || '0', { shouldValidate: isSubmitted });
    },
    handleStockChange: () => setWasStockTyped(true),
    save: () => void photo.waitUntilIdle().then(() => handleSubmit(save)()),
  };
}
