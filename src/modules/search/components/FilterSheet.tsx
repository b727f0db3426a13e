import Joi from 'joi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toDecimal } from '@domain/money';
import { fuels, transmissions } from '@domain/records/cars';
import { typedMoneyField } from '@domain/schemas/fields';
import { sortOrders } from '@domain/search/sorting';
import { noFilters, type Filters } from '@domain/search/wish';
import { Button } from '@/components/Button/Button';
import { RuledCard } from '@/components/Card/Card';
import { ChipField } from '@/components/Chip/ChipField';
import { FormTextField } from '@/components/Field/TextField';
import { Row } from '@/components/Layout/Layout';
import { Sheet } from '@/components/Sheet/Sheet';
import { ToggleRow } from '@/components/Toggle/Toggle';
import { useJoiForm } from '@/hooks/useJoiForm';
import { useChoices } from '../hooks/useChoices';
import { DeliveryNotice } from './DeliveryNotice';

const seatCounts = [4, 5, 7, 9];

const switches = [
  ['instantBook', 'flash-outline'],
  ['phoneUnlock', 'phone-portrait-outline'],
  ['delivered', 'navigate-outline'],
] as const;

const schema = Joi.object({
  currency: Joi.string().allow(''),
  amount: typedMoneyField<Typed>(form => form.currency)
    .trim()
    .empty('')
    .optional(),
});

type Typed = { currency: string; amount: string };
type Clean = { currency: string; amount?: number };

type Props = { localCurrency: string | undefined; onClose(): void };

export function FilterSheet({ localCurrency, onClose }: Props) {
  const { t } = useTranslation(['search', 'common']);
  const chosen = useChoices();
  const [filters, setFilters] = useState(chosen.filters);
  const [order, setOrder] = useState(chosen.order);
  const change = (part: Partial<Filters>) =>
    setFilters({ ...filters, ...part });
  const any = { value: null, label: t('filters.any') };

  const { mostTotal } = chosen.filters;
  const [currency] = useState(localCurrency ?? mostTotal?.currency ?? '');
  const form = useJoiForm<Typed, Clean>(schema, {
    currency,
    amount:
      mostTotal?.currency === currency
        ? toDecimal(mostTotal.amount, currency)
        : '',
  });

  const apply = form.handleSubmit(({ amount }) => {
    chosen.choose({
      order,
      filters: { ...filters, mostTotal: amount ? { amount, currency } : null },
    });
    onClose();
  });
  function reset() {
    setFilters(noFilters);
    setOrder('nearest');
    form.reset({ currency, amount: '' });
  }

  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <>
          {filters.delivered && <DeliveryNotice />}
          <Row>
            <Button kind="quiet" label={t('filters.reset')} onPress={reset} />
            <Button grow label={t('filters.apply')} onPress={apply} />
          </Row>
        </>
      }
    >
      <ChipField
        label={t('filters.order')}
        hint={order === 'nearest' ? undefined : t('filters.orderHint')}
        options={sortOrders.map(value => ({
          value,
          label: t(`filters.${value}`),
        }))}
        value={order}
        onChange={setOrder}
      />
      {currency !== '' && (
        <FormTextField
          control={form.control}
          name="amount"
          label={t('filters.mostTotal', { currency })}
          hint={t('filters.mostTotalHint')}
          placeholder={t('filters.noLimit')}
          inputMode="decimal"
        />
      )}
      <RuledCard>
        {switches.map(([name, icon]) => (
          <ToggleRow
            key={name}
            icon={icon}
            title={t(`filters.${name}`)}
            detail={t(`filters.${name}Hint`)}
            value={filters[name]}
            onChange={value => change({ [name]: value })}
          />
        ))}
      </RuledCard>
      <ChipField
        label={t('filters.seats')}
        options={[
          any,
          ...seatCounts.map(value => ({ value, label: `${value}+` })),
        ]}
        value={filters.leastSeats}
        onChange={leastSeats => change({ leastSeats })}
      />
      <ChipField
        label={t('filters.fuel')}
        options={[
          any,
          ...fuels.map(value => ({ value, label: t(`common:fuels.${value}`) })),
        ]}
        value={filters.fuel}
        onChange={fuel => change({ fuel })}
      />
      <ChipField
        label={t('filters.transmission')}
        options={[
          any,
          ...transmissions.map(value => ({
            value,
            label: t(`common:transmissions.${value}`),
          })),
        ]}
        value={filters.transmission}
        onChange={transmission => change({ transmission })}
      />
    </Sheet>
  );
}
