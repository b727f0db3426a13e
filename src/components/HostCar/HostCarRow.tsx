import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { carName } from '@domain/format';
import type { Vehicle } from '@domain/records/cars';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { Tappable } from '../Button/Tappable';
import { Column, Row } from '../Layout/Layout';
import { PublicPhoto } from '../Photo/Photo';
import { Text } from '../Text/Text';
import { CarStatusBadge } from './CarStatusBadge';
import { CarStatusToggle } from './CarStatusToggle';

/** One of a host's cars: it opens the editor, and its switch pauses it. */
export function HostCarRow({ car }: { car: Vehicle }) {
  const { t } = useTranslation('listing');
  const { money } = useFormat();
  const navigation = useNavigation();
  return (
    <Row>
      <Tappable
        accessibilityHint={t('editor.edit')}
        onPress={() =>
          navigation.navigate('ListingEditor', { vehicleId: car.id })
        }
        style={styles.opener}
      >
        <Row gap={12}>
          <PublicPhoto photoUrl={car.photoUrls[0]} style={styles.photo} />
          <Column gap={3} align="flex-start" grow>
            <Text variant="row" numberOfLines={2}>
              {carName(car)}
            </Text>
            <Row wrap style={styles.prices}>
              {(['priceHour', 'priceDay'] as const).map(rate => (
                <Text key={rate} variant="meta" colour="muted">
                  {t(`prices.${rate}`, {
                    price: money(car[rate], car.currency),
                  })}
                </Text>
              ))}
            </Row>
            <CarStatusBadge car={car} />
          </Column>
        </Row>
      </Tappable>
      <Row style={styles.toggle}>
        <CarStatusToggle car={car} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, paddingVertical: 12 },
  prices: { rowGap: 0, alignSelf: 'stretch', marginBottom: 2 },
  // Level with the badge, which leaves the name and the prices the whole row.
  toggle: { position: 'absolute', right: 0, bottom: 3 },
  photo: { width: 76, height: 64, borderRadius: radius.field },
});
