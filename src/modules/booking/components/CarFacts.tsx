import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Vehicle } from '@domain/records/cars';
import { CarSpecs, Spec } from '@/components/CarList/CarSpecs';
import { Column, Row } from '@/components/Layout/Layout';
import { RatingSummary } from '@/components/Rating/Rating';
import { Figure } from '@/components/Price/Figure';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';

/** A car's two rates, its rating and its specs. */
export function CarFacts({ car }: { car: Vehicle }) {
  const { t } = useTranslation('booking');
  const { money } = useFormat();
  return (
    <Column>
      <Row wrap align="baseline" style={styles.rates}>
        <Row gap={4} align="baseline">
          <Figure amount={car.priceHour} currency={car.currency} />
          <Text colour="muted">{t('car.perHour')}</Text>
        </Row>
        <Row gap={4} align="baseline">
          <Text variant="section">{money(car.priceDay, car.currency)}</Text>
          <Text colour="muted">{t('car.perDay')}</Text>
        </Row>
        <Row style={styles.rating}>
          <RatingSummary rating={car} />
        </Row>
      </Row>
      <CarSpecs car={car}>
        {car.minHours > 1 && (
          <Spec
            icon="hourglass-outline"
            label={t('car.minimum', { hours: car.minHours })}
          />
        )}
      </CarSpecs>
    </Column>
  );
}

const styles = StyleSheet.create({
  rates: { columnGap: 14, rowGap: 0 },
  rating: { marginLeft: 'auto', alignSelf: 'center' },
});
