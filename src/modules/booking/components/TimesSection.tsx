import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Span } from '@domain/time';
import { Button } from '@/components/Button/Button';
import { Section } from '@/components/Section/Section';
import { TripSpan } from '@/components/TripSpan/TripSpan';

type Props = {
  span: Span;
  zone: string;
  ruled?: boolean;
  onChange: (() => void) | null;
  children: ReactNode;
};

export function TimesSection({ span, zone, ruled, onChange, children }: Props) {
  const { t } = useTranslation('booking');
  return (
    <Section
      ruled={ruled}
      icon="time-outline"
      title={t('car.trip')}
      aside={
        onChange && (
          <Button
            kind="quiet"
            small
            label={t('car.edit')}
            spokenLabel={t('car.editTimes')}
            onPress={onChange}
            style={styles.edit}
          />
        )
      }
    >
      <TripSpan span={span} zone={zone} />
      {children}
    </Section>
  );
}

// Keeps the word in line with the heading and the gutter, at full touch size.
const styles = StyleSheet.create({
  edit: { marginVertical: -10, marginRight: -14 },
});
