import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';

import { createRestockFormSchema, type RestockFormValues } from '../domain/forms';
import { parseInteger } from '../domain/inputSchemas';
import { formatCount } from '../domain/labels';
import { PACKS_RANGE, PODS_PER_PACK_RANGE } from '../domain/limits';
import { divideMoney } from '../domain/money';
import { estimatePrice, getPackSize } from '../domain/shopping';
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
  /** Null unless this is the capsule's first price. */
  isAlreadyInStock: boolean | null;
  setIsAlreadyInStock(isAlreadyInStock: boolean): void;
  /** Scales the prefilled price of a new restock with its quantity, until a price is typed. */
  handleQuantityChange(): void;
  handlePriceChange(): void;
  save(): void;
  remove(): void;
}

export function useRestockForm({ params, close, setDirty }: SheetProps<'restock'>): RestockForm {
  const { capsuleId, restock } = params;
  const services = useServices();
  const { formatter, today } = useEnvironment();
  const { askToDelete } = useSheets();
  const runAction = useRunAction();
  const submitOnce = useSubmitOnce();
  const showSnackbar = useShowSnackbar();
  const offerRepricing = useOfferRepricing();
  const lastRestock = useInitialQuery(loadLastRestock, capsuleId);

  const [wasPriceTyped, setWasPriceTyped] = useState(false);
  const [isAlreadyInStock, setIsAlreadyInStock] = useState(params.isAlreadyInStock === true);

  const template = restock ?? lastRestock;
  const schema = createRestockFormSchema(formatter.currencySymbol);
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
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

  function handleQuantityChange(): void {
    const packs = parseInteger(getValues('packs'), PACKS_RANGE);
    const podsPerPack = parseInteger(getValues('podsPerPack'), PODS_PER_PACK_RANGE);
    if (restock || wasPriceTyped || packs === null || podsPerPack === null) return;
    const priceMinor = estimatePrice(lastRestock, packs * podsPerPack, formatter.currencySymbol);
    if (priceMinor !== null) setValue('pricePaidMinor', formatter.formatMoneyInput(priceMinor));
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
      const offer = addRestock(services, capsuleId, { ...input, isAlreadyInStock });
      finishChange(offer, isAlreadyInStock ? 'Price saved' : `${pods} added`);
    }
  }

  async function remove(): Promise<void> {
    if (!restock) return;
    const isConfirmed = await askToDelete(
      'Delete this restock?',
      `The stock goes down by ${formatCount(restock.pods, 'pod')}, but not below 0.`,
    );
    if (isConfirmed) finishChange(deleteRestock(services, restock.id), 'Restock deleted');
  }

  return {
    control,
    preview: parsed.success ? buildPreview(parsed.output) : null,
    isAlreadyInStock: lastRestock ? null : isAlreadyInStock,
    setIsAlreadyInStock,
    handleQuantityChange,
    handlePriceChange: () => setWasPriceTyped(true),
    save: () => void handleSubmit((input) => submitOnce(() => runAction(() => save(input))))(),
    remove: () => void runAction(remove),
  };
}
