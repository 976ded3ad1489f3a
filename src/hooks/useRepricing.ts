import { sumValues } from '../domain/arithmetic';
import { applyRepricing, type RepricingOffer } from '../services/repricing';
import { useEnvironment, useServices, useSheets } from './appContext';
import type { DialogParams } from './sheetTypes';
import { useRunAction } from './useAction';

/** Returns a function that asks whether to apply the offers, and applies them on a yes. */
export function useOfferRepricing(): (offers: RepricingOffer[]) => Promise<void> {
  const services = useServices();
  const runAction = useRunAction();
  const { askToConfirm } = useSheets();
  const { formatter, today } = useEnvironment();

  function describeOffers(
    offers: RepricingOffer[],
    { sinceDate, costMinor }: RepricingOffer,
  ): DialogParams {
    const cups = formatter.formatCount(sumValues(offers.map((offer) => offer.cupCount)), 'cup');
    const cost = costMinor === null ? null : formatter.formatMoney(costMinor);
    if (sinceDate === null) {
      return {
        title: 'Price your earlier cups?',
        message: `You logged ${cups} without a price. Apply ${offers.length > 1 ? 'the new prices' : `${cost} per cup`}?`,
        confirmLabel: 'Apply price',
        cancelLabel: 'Leave unpriced',
      };
    }
    const scope = `${cups} logged since ${formatter.formatShortDate(sinceDate, today)}`;
    return {
      title: 'Update logged cups?',
      message: cost
        ? `A cup now costs ${cost}. Apply that to ${scope}?`
        : `This capsule no longer has a price. Remove the price from ${scope}?`,
      confirmLabel: 'Update cups',
      cancelLabel: 'Keep as logged',
    };
  }

  return async (offers) => {
    const [firstOffer] = offers;
    if (firstOffer && (await askToConfirm(describeOffers(offers, firstOffer)))) {
      await runAction(() => applyRepricing(services, offers));
    }
  };
}
