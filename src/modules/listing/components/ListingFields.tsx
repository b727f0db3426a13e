import { useContext, type ComponentProps, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { amountNames, ListingForm } from '@domain/listing/form';
import { parseMoney } from '@domain/money';
import { hostShareOf } from '@domain/pricing';
import { FormTextField, type TextField } from '@/components/Field/TextField';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { FieldViews } from '../hooks/useFieldFinder';

type Spot = { name: keyof ListingForm; grow?: boolean };

/** Marks where a field is, so that the editor can scroll to its error. */
export function FieldSpot({
  name,
  grow,
  children,
}: Spot & { children: ReactNode }) {
  const views = useContext(FieldViews);
  return (
    <View
      ref={view => void views.set(name, view)}
      collapsable={false}
      style={grow && styles.grow}
    >
      {children}
    </View>
  );
}

type TextProps = Spot & ComponentProps<typeof TextField> & { unit?: string };

export function ListingText({ name, grow, unit, ...input }: TextProps) {
  const { control } = useFormContext<ListingForm>();
  const aside = !!unit && (
    <Text variant="metaStrong" colour="muted" style={styles.unit}>
      {unit}
    </Text>
  );
  return (
    <FieldSpot name={name} grow={grow}>
      <FormTextField control={control} name={name} aside={aside} {...input} />
    </FieldSpot>
  );
}

type AmountName = (typeof amountNames)[number];

/** What an amount field holds so far; zero until it can be read. */
export function useTypedAmount(name: AmountName) {
  const { control } = useFormContext<ListingForm>();
  const [typed, currency] = useWatch({ control, name: [name, 'currency'] });
  const parsed = parseMoney(typed, currency);
  return { amount: 'amount' in parsed ? parsed.amount : 0, currency };
}

/** A price, with what the host would earn from it. */
export function ListingAmount(props: TextProps & { name: AmountName }) {
  const { t } = useTranslation('listing');
  const { money } = useFormat();
  const { amount, currency } = useTypedAmount(props.name);
  const earned = money(hostShareOf(amount), currency);
  return (
    <ListingText
      {...props}
      inputMode="decimal"
      unit={currency}
      hint={amount > 0 ? t('prices.youEarn', { earned }) : props.hint}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  unit: { flexShrink: 0 },
});
