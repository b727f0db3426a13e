import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOUR } from '@domain/time';
import { RuledCard } from '@/components/Card/Card';
import { Column, Row } from '@/components/Layout/Layout';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import type { EarningsView } from '../hooks/useEarnings';
import { CarThumb } from './CarThumb';
import { Folded } from './Folded';

type Props = { view: EarningsView };

function CarRow({ car, view }: Props & { car: EarningsView['cars'][number] }) {
  const { t } = useTranslation('hosting');
  const { money, number } = useFormat();
  const styles = useStyles();
  const share = car.earned / (view.cars[0]?.earned || 1);
  const use =
    car.trips > 0
      ? t('earnings.use', {
          count: car.trips,
          hours: number(car.timeInUse / HOUR),
        })
      : t('earnings.unused');
  return (
    <Row gap={12} accessible style={styles.row}>
      <CarThumb photoUrl={car.photoUrl} />
      <Column gap={4} grow>
        <Row justify="space-between" wrap style={styles.title}>
          <Text variant="row">{car.name}</Text>
          <Text variant="row" colour="brandText">
            {money(car.earned, view.currency)}
          </Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.share, { width: `${100 * share}%` }]} />
        </View>
        <Text variant="meta" colour="muted">
          {[car.plate, use].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

export function CarEarnings({ view }: Props) {
  const { t } = useTranslation('hosting');
  return (
    <Section title={t('earnings.byCar')}>
      <Folded items={view.cars} first={10}>
        {shown => (
          <RuledCard>
            {shown.map(car => (
              <CarRow key={car.vehicleId} car={car} view={view} />
            ))}
          </RuledCard>
        )}
      </Folded>
    </Section>
  );
}

const useStyles = themedStyles(palette => ({
  row: { paddingVertical: 12 },
  title: { rowGap: 0 },
  track: { borderRadius: radius.round, backgroundColor: palette.sunken },
  share: {
    height: 5,
    borderRadius: radius.round,
    backgroundColor: palette.brandText,
  },
}));
