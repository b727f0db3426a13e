import currencyByCountry from 'country-to-currency';
import { useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { memoize, uniq } from 'es-toolkit';
import type { Point } from '@domain/geo';
import { amountNames, type ListingForm } from '@domain/listing/form';
import { isCurrency } from '@domain/money';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useListingField } from './useListingField';

const currencies: Record<string, string> = currencyByCountry;

function currencyOptions(locale: string) {
  const nameOf = memoize((currency: string) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
    })
      .format(2)
      .replace('2', '')
      .trim(),
  );
  return uniq(Object.values(currencies))
    .filter(isCurrency)
    .sort()
    .map(value => ({
      value,
      // Naming them all is slow on a phone, so it waits for the list to open.
      get label() {
        return `${value} · ${nameOf(value)}`;
      },
    }));
}

export type CurrencyChoice = ReturnType<typeof useCurrencyChoice>;

/** The listing's currency. No typed amount ever carries over into another. */
export function useCurrencyChoice() {
  const { locale } = useFormat();
  const { getValues, setValue } = useFormContext<ListingForm>();
  const { value, onChange } = useListingField('currency');
  const nearest = useAction('places.nearest');
  const [local, setLocal] = useState<{ town: string; currency: string }>();
  const [proposed, setProposed] = useState<string | null>(null);
  const hasAmounts = () => amountNames.some(name => getValues(name).trim());

  return {
    value,
    options: useMemo(() => currencyOptions(locale), [locale]),
    /** The currency of the place just pinned, while the listing has another. */
    suggestion: local?.currency === value ? undefined : local,
    async suggestFor({ lat, lng }: Point) {
      const found = await nearest.run({ lat, lng });
      const currency = found.ok && currencies[found.result.country];
      if (currency && isCurrency(currency)) {
        setLocal({ town: found.result.name, currency });
        if (!hasAmounts()) {
          onChange(currency);
        }
      }
    },
    choose: (currency: string) =>
      currency !== value && hasAmounts()
        ? setProposed(currency)
        : onChange(currency),
    /** A change that waits for the host to agree to type the amounts again. */
    proposal: proposed && {
      currency: proposed,
      dismiss() {
        setProposed(null);
        setLocal(undefined);
      },
      accept() {
        amountNames.forEach(name => setValue(name, ''));
        onChange(proposed);
        setProposed(null);
      },
    },
  };
}
