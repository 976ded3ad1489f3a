import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { COMMON_CURRENCY_SYMBOLS } from '../../domain/currency';
import { createFormatter } from '../../domain/formatter';
import { currencySymbolSchema } from '../../domain/inputSchemas';
import { useUiState } from '../../hooks/appContext';
import type { SheetProps } from '../../hooks/sheetTypes';
import { useSheetDiscardGuard } from '../../hooks/useDiscardGuard';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChipGroup } from '../Choices';
import { TextField } from '../TextField';
import { footerStyles, SheetLayout } from './SheetLayout';

export const SAMPLE_AMOUNT_MINOR = 123_450;

const SYMBOL_CHOICES = COMMON_CURRENCY_SYMBOLS.map((symbol) => ({ value: symbol, label: symbol }));
const currencyFormSchema = v.object({ symbol: currencySymbolSchema });

export function CurrencySheet({ params, close, setDirty }: SheetProps<'currency'>): ReactElement {
  const preferences = useUiState((state) => state.preferences);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { symbol: params.currencySymbol },
    resolver: valibotResolver(currencyFormSchema),
  });
  useSheetDiscardGuard(formState.isDirty, setDirty);
  const parsed = v.safeParse(currencySymbolSchema, useWatch({ control, name: 'symbol' }));
  const symbol = parsed.success ? parsed.output : params.currencySymbol;
  const sample = createFormatter(preferences, symbol).formatMoney(SAMPLE_AMOUNT_MINOR);
  return (
    <SheetLayout
      title="Currency symbol"
      subtitle="Your amounts are not converted."
      footer={
        <Button
          label="Save"
          style={footerStyles.button}
          onPress={handleSubmit((values) => close(values.symbol))}
        />
      }
    >
      <ChipGroup
        label="Common symbols"
        choices={SYMBOL_CHOICES}
        value={symbol}
        onChange={(value) => setValue('symbol', value, { shouldDirty: true, shouldValidate: true })}
      />
      <TextField
        control={control}
        name="symbol"
        label="Symbol"
        note="Or type your own"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Banner icon="coins" tone="neutral" message={`Amounts look like ${sample}`} />
    </SheetLayout>
  );
}
