import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card/Card';
import { ChipChoice } from '@/components/Chip/Chip';
import { Column } from '@/components/Layout/Layout';
import { Figure } from '@/components/Price/Figure';
import { Text } from '@/components/Text/Text';
import type { EarningsView } from '../hooks/useEarnings';
import { useMonthName } from '../hooks/useMonths';
import { CarEarnings } from './CarEarnings';
import { EarningsChart } from './EarningsChart';

export function YearOfEarnings({ view }: { view: EarningsView }) {
  const { t } = useTranslation('hosting');
  const monthName = useMonthName();
  const { currencies, currency, month, year } = view;
  return (
    <>
      <Column>
        {currencies.length > 1 && (
          <ChipChoice
            label={t('earnings.currency')}
            options={currencies.map(value => ({ value, label: value }))}
            value={currency}
            onChange={view.setCurrency}
          />
        )}
        <Card>
          <Column gap={2} accessible>
            <Text variant="capital" colour="muted">
              {month ? monthName(month) : t('earnings.ofYear', { year })}
            </Text>
            <Figure amount={view.earned} currency={currency} />
          </Column>
          <EarningsChart view={view} />
        </Card>
        <ChipChoice
          label={t('earnings.period')}
          options={[null, ...view.months].map(value => ({
            value,
            label: value ? monthName(value, 'shortMonth') : t('earnings.year'),
          }))}
          value={month}
          onChange={view.setMonth}
        />
      </Column>
      {view.cars.length > 0 && <CarEarnings view={view} />}
      <Text variant="meta" colour="muted">
        {t('earnings.howCounted')}
      </Text>
    </>
  );
}
