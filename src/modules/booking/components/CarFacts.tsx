import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@domain/records/cars';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { RatingSummary } from '@/components/Rating/Rating';
import { Figure } from '@/components/Price/Figure';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

function Fact({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap={6} style={useStyles().pill}>
      <Icon name={icon} size={15} colour="muted" />
      <Text variant="metaStrong">{label}</Text>
    </Row>
  );
}

/** A car's two rates, its rating and its specs. */
export function CarFacts({ car }: { car: Vehicle }) {
  const { t } = useTranslation(['common', 'booking']);
  const { money } = useFormat();
  const styles = useStyles();
  return (
    <Column>
      <Row wrap align="baseline" style={styles.rates}>
        <Row gap={4} align="baseline">
          <Figure amount={car.priceHour} currency={car.currency} />
          <Text colour="muted">{t('booking:car.perHour')}</Text>
        </Row>
        <Row gap={4} align="baseline">
          <Text variant="section">{money(car.priceDay, car.currency)}</Text>
          <Text colour="muted">{t('booking:car.perDay')}</Text>
        </Row>
        <Row style={styles.rating}>
          <RatingSummary rating={car} />
        </Row>
      </Row>
      <Row wrap>
        <Fact icon="people-outline" label={t('seats', { count: car.seats })} />
        <Fact
          icon={car.fuel === 'electric' ? 'flash-outline' : 'water-outline'}
          label={t(`fuels.${car.fuel}`)}
        />
        <Fact
          icon="cog-outline"
          label={t(`transmissions.${car.transmission}`)}
        />
        {car.minHours > 1 && (
          <Fact
            icon="hourglass-outline"
            label={t('booking:car.minimum', { hours: car.minHours })}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  rates: { columnGap: 14, rowGap: 0 },
  rating: { marginLeft: 'auto', alignSelf: 'center' },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radius.chip,
    backgroundColor: palette.sunken,
  },
}));
