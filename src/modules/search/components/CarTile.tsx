import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { carName } from '@domain/format';
import type { Vehicle } from '@domain/records/cars';
import { Tappable } from '@/components/Button/Tappable';
import { CarSpecs } from '@/components/CarList/CarSpecs';
import { HeartButton } from '@/components/Favourite/HeartButton';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { PublicPhoto } from '@/components/Photo/Photo';
import { RatingSummary } from '@/components/Rating/Rating';
import { Text } from '@/components/Text/Text';
import { useOpenCar } from '@/hooks/useCar';
import { useFormat } from '@/hooks/useFormat';
import { radius, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

type Props = {
  car: Vehicle;
  km?: number;
  /** The trip's total, or why there is none. */
  offer: string;
  /** The total includes delivery. */
  delivered?: boolean;
  greyed: boolean;
};

function Tile({ car, km, offer, delivered, greyed }: Props) {
  const { t } = useTranslation(['search', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const openCar = useOpenCar({ delivered });
  const ink = greyed ? 'muted' : 'text';
  const details = [
    km !== undefined && format.away(km),
    car.year,
    t(`common:access.${car.accessMethod}`),
  ];
  const rate = (amount: number, unit: string) => (
    <Text variant="row" colour={ink}>
      {format.money(amount, car.currency)}
      <Text variant="meta" colour="muted">
        {unit}
      </Text>
    </Text>
  );
  return (
    <View style={styles.tile}>
      <Tappable onPress={() => openCar(car)}>
        <PublicPhoto
          photoUrl={car.photoUrls[0]}
          style={[styles.photo, greyed && styles.faded]}
        />
        <Column gap={10} style={styles.body}>
          <Column gap={1}>
            <Row>
              <Text variant="heading" colour={ink} numberOfLines={2} grow>
                {carName(car)}
              </Text>
              <RatingSummary rating={car} />
            </Row>
            <Text variant="meta" colour="muted">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <CarSpecs car={car} />
          <Row wrap justify="space-between" style={styles.prices}>
            <Row gap={10} wrap style={styles.rates}>
              {rate(car.priceHour, t('car.perHour'))}
              {rate(car.priceDay, t('car.perDay'))}
            </Row>
            <Text variant="section" colour={greyed ? 'muted' : 'brandText'}>
              {offer}
            </Text>
          </Row>
        </Column>
        <Row gap={6} wrap style={styles.pills}>
          <Row style={styles.pill}>
            <Text variant="metaStrong" colour="onBrand">
              {t(`common:types.${car.type}`)}
            </Text>
          </Row>
          {car.instantBook && (
            <Row gap={3} style={styles.pill}>
              <Icon name="flash" size={12} colour="amber" />
              <Text variant="metaStrong" colour="onBrand">
                {t('car.instant')}
              </Text>
            </Row>
          )}
        </Row>
      </Tappable>
      <View style={styles.heart}>
        <HeartButton vehicleId={car.id} />
      </View>
    </View>
  );
}

export const CarTile = memo(Tile);

const useStyles = themedStyles(palette => ({
  tile: {
    marginHorizontal: sizes.gutter,
    marginBottom: 16,
    borderWidth: 1,
    borderRadius: radius.large,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  photo: { width: '100%', aspectRatio: 1.9 },
  faded: { opacity: 0.35 },
  pills: { position: 'absolute', top: 12, left: 12, right: 56 },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.chip,
    backgroundColor: palette.scrim,
  },
  heart: { position: 'absolute', top: 6, right: 6 },
  body: { padding: 14, paddingTop: 12 },
  prices: { rowGap: 2 },
  rates: { flexShrink: 1, rowGap: 0 },
}));
