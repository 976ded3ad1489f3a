import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';

import { createRestockFormSchema, type RestockFormValues } from '../domain/forms';
import { formatCount } from '../domain/labels';
import { divideMoney } from '../domain/money';
import { getPackSize } from '../domain/shopping';
import type { RestockInput } from '../domain/types';
import { loadLastRestock } from '../services/queries/shopping';
import type { RepricingOffer } from '../services/repricing';
import { addRestock, deleteRestock, updateRestock } from '../services/restocks';
import { useEnvironment, useServices, useSheets, useShowSnackbar } from './appContext';
import type { SheetProps } from './sheetTypes';
import { useRunAction, useSubmitOnce } from './useAction';
import { useSheetDiscardGuard } from './useDiscardGuard';
import { useInitialQuery } from './useQuery';
import { useOfferRepricing } from './useRepricing';

export interface RestockForm {
  control: Control<RestockFormValues, unknown, RestockInput>;
  /** Null until all fields are valid. */
  preview: { pods: number; podPriceMinor: number } | null;
  save(): void;
  remove(): void;
}

export function useRestockForm({ params, close, setDirty }: SheetProps<'restock'>): RestockForm {
  const { capsuleId, restock } = params;
  const services = useServices();
  const { formatter, today } = useEnvironment();
  const { askToConfirm } = useSheets();
  const runAction = useRunAction();
  const submitOnce = useSubmitOnce();
  const showSnackbar = useShowSnackbar();
  const offerRepricing = useOfferRepricing();
  const lastRestock = useInitialQuery(loadLastRestock, capsuleId);

  const template = restock ?? lastRestock;
  const schema = createRestockFormSchema(formatter.currencySymbol);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      date: restock?.date ?? today,
      packs: String(template?.packs ?? 1),
      podsPerPack: String(getPackSize(template)),
      pricePaidMinor: template ? formatter.formatMoneyInput(template.pricePaidMinor) : '',
    },
    resolver: valibotResolver(schema),
  });
  useSheetDiscardGuard(formState.isDirty, setDirty);
  const parsed = v.safeParse(schema, useWatch({ control }));

  function buildPreview({
    packs,
    podsPerPack,
    pricePaidMinor,
  }: RestockInput): RestockForm['preview'] {
    const pods = packs * podsPerPack;
    return { pods, podPriceMinor: divideMoney(pricePaidMinor, pods, formatter.currencySymbol) };
  }

  function finishChange(offer: RepricingOffer | null, message: string): void {
    close();
    showSnackbar(message);
    if (offer) void offerRepricing([offer]);
  }

  function save(input: RestockInput): void {
    if (restock) {
      finishChange(updateRestock(services, restock.id, input), 'Restock updated');
    } else {
      const pods = formatCount(input.packs * input.podsPerPack, 'pod');
      finishChange(addRestock(services, capsuleId, input), `${pods} added`);
    }
  }

  async function remove(): Promise<void> {
    if (!restock) return;
    const isConfirmed = await askToConfirm({
      title: 'Delete this restock?',
      message: `The stock goes down by ${formatCount(restock.pods, 'pod')}, but not below 0.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) finishChange(deleteRestock(services, restock.id), 'Restock deleted');
  }

  return {
    control,
    preview: parsed.success ? buildPreview(parsed.output) : null,
    save: () => void handleSubmit((input) => submitOnce(() => runAction(() => save(input))))(),
    remove: () => void runAction(remove),
  };
}
