import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { breakEvenHours } from '@domain/listing/breakEven';
import { policy } from '@domain/policy';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { SelectField } from '@/components/Field/SelectField';
import { Row } from '@/components/Layout/Layout';
import { Section } from '@/components/Section/Section';
import { useFormat } from '@/hooks/useFormat';
import type { CurrencyChoice } from '../hooks/useCurrencyChoice';
import { ListingAmount, useTypedAmount } from './ListingFields';

function BreakEven() {
  const { t } = useTranslation('listing');
  const { money } = useFormat();
  const { amount: priceHour, currency } = useTypedAmount('priceHour');
  const { amount: priceDay } = useTypedAmount('priceDay');
  if (priceHour === 0 || priceDay === 0) {
    return null;
  }
  const hours = breakEvenHours({ priceHour, priceDay });
  const cost = money((hours ?? 24) * priceHour, currency);
  return hours ? (
    <Callout
      icon="calculator-outline"
      text={t('prices.breakEven', { hours, cost })}
    />
  ) : (
    <Callout
      tone="waiting"
      icon="warning-outline"
      text={t('prices.neverDaily', { cost })}
    />
  );
}

export function PricesSection({ currency }: { currency: CurrencyChoice }) {
  const { t } = useTranslation('listing');
  const { suggestion, proposal } = currency;
  return (
    <Section ruled icon="pricetag-outline" title={t('prices.title')}>
      <SelectField
        label={t('currency.label')}
        hint={t('prices.fee', { percent: policy.hostFeePercent })}
        options={currency.options}
        value={currency.value}
        onChange={currency.choose}
      />
      {proposal ? (
        <Callout
          tone="waiting"
          icon="swap-horizontal"
          title={t('currency.changeTitle', { currency: proposal.currency })}
          text={t('currency.changeText')}
        >
          <Row wrap style={styles.answers}>
            <Button
              small
              label={t('currency.change')}
              onPress={proposal.accept}
            />
            <Button
              kind="quiet"
              small
              label={t('currency.keep', { currency: currency.value })}
              onPress={proposal.dismiss}
            />
          </Row>
        </Callout>
      ) : (
        suggestion && (
          <Callout
            tone="waiting"
            text={t('currency.local', suggestion)}
            onPress={() => currency.choose(suggestion.currency)}
          />
        )
      )}
      <Row gap={12} align="flex-start">
        <ListingAmount grow name="priceHour" label={t('prices.hour')} />
        <ListingAmount grow name="priceDay" label={t('prices.day')} />
      </Row>
      <BreakEven />
    </Section>
  );
}

const styles = StyleSheet.create({ answers: { marginTop: 8 } });
