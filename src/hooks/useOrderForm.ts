import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as v from 'valibot';

import { formatCount } from '../domain/labels';
import {
  createOrderFormSchema,
  type Order,
  type OrderFormValues,
  type OrderPricing,
} from '../domain/order';
import { estimatePurchase } from '../domain/shopping';
import type { OrderQuantity } from '../navigation/types';
import { loadShoppingCapsules, type ShoppingCapsule } from '../services/queries/shopping';
import { recordOrder } from '../services/restocks';
import { useAppNavigation, useEnvironment, useServices, useShowSnackbar } from './appContext';
import { useSubmitOnce } from './useAction';
import { useScreenDiscardGuard } from './useDiscardGuard';
import { useInitialQuery } from './useQuery';
import { useOfferRepricing } from './useRepricing';
import { useUnlockGate } from './useUnlockGate';

type OrderControl = Control<OrderFormValues, unknown, Order>;

export interface OrderForm {
  control: OrderControl;
  lines: { capsule: ShoppingCapsule; packs: number }[];
  pricing: OrderPricing;
  /** The price that each line will get; null until all fields are valid. */
  linePrices: number[] | null;
  setPricing(pricing: OrderPricing): void;
  save(): void;
}

export function useOrderForm(quantities: OrderQuantity[]): OrderForm {
  const services = useServices();
  const navigation = useAppNavigation();
  const { formatter, today } = useEnvironment();
  const { runWithinLimit } = useUnlockGate();
  const submitOnce = useSubmitOnce();
  const showSnackbar = useShowSnackbar();
  const offerRepricing = useOfferRepricing();
  const capsules = useInitialQuery(loadShoppingCapsules);
  const lines = quantities.flatMap(({ capsuleId, packs }) =>
    capsules.filter((capsule) => capsule.id === capsuleId).map((capsule) => ({ capsule, packs })),
  );

  const defaultValues: OrderFormValues = {
    pricing: 'perLine',
    date: today,
    total: '',
    lines: lines.map(({ capsule: { id, lastRestock }, packs }) => {
      const { podsPerPack, estimateMinor } = estimatePurchase(
        lastRestock,
        packs,
        formatter.currencySymbol,
      );
      const pricePaidMinor =
        estimateMinor === null ? '' : formatter.formatMoneyInput(estimateMinor);
      return { capsuleId: id, packs, podsPerPack: String(podsPerPack), pricePaidMinor };
    }),
  };
  const schema = createOrderFormSchema(formatter.currencySymbol);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues,
    resolver: valibotResolver(schema),
  });
  const disableDiscardGuard = useScreenDiscardGuard(formState.isDirty);
  const pricing = useWatch({ control, name: 'pricing' });
  const parsed = v.safeParse(schema, useWatch({ control }));

  function save(order: Order): void {
    const offers = recordOrder(services, order);
    disableDiscardGuard();
    navigation.popToTop();
    showSnackbar(`${formatCount(order.lines.length, 'capsule')} restocked`);
    void offerRepricing(offers);
  }

  return {
    control,
    lines,
    pricing,
    linePrices: parsed.success ? parsed.output.lines.map((line) => line.pricePaidMinor) : null,
    setPricing: (nextPricing) => setValue('pricing', nextPricing),
    save: () => void handleSubmit((order) => submitOnce(() => runWithinLimit(() => save(order))))(),
  };
}
