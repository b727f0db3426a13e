import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ERASED } from '@domain/erasure';
import type { Point } from '@domain/geo';
import type { Booking } from '@domain/records/trips';
import { areaAround } from '@/helpers/mapArea';
import { toast } from '@/helpers/toast';
import { useDevice } from '@/providers/outside';
import { Badge } from '../Badge/Badge';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { Loaded } from '../Loaded/Loaded';
import { PlacePin } from '../MapPin/PlacePin';
import { Text } from '../Text/Text';
import { usePickup } from './usePickup';

const ROUGHLY_KM = 0.25;

const directionsTo = ({ lat, lng }: Point) =>
  Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;

/** Where a trip starts and ends: exactly if this user may know, else roughly and why. */
export function PickupPlace({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['trips', 'erasure']);
  const { Map, openUrl } = useDevice();
  const pickup = usePickup(booking);
  const exact = pickup.data ?? booking.delivery;
  const showWay = (to: Point) =>
    openUrl(directionsTo(to)).catch(() => toast(t('place.noMapsApp'), 'error'));
  if (exact?.address === ERASED) {
    return <Text colour="muted">{t('erasure:addressErased')}</Text>;
  }
  return (
    <Card style={styles.card}>
      <Map
        still
        label={t(exact ? 'place.map' : 'place.roughMap')}
        area={areaAround(exact ?? booking.car, 1.4 * ROUGHLY_KM)}
        pins={
          exact
            ? [
                {
                  id: 'car',
                  point: exact,
                  label: exact.address,
                  view: <PlacePin />,
                },
              ]
            : []
        }
        circle={
          exact ? undefined : { centre: booking.car, radiusKm: ROUGHLY_KM }
        }
        style={styles.map}
      />
      <Column gap={6} style={styles.words}>
        {pickup.secrecy ? (
          <>
            <Text variant="heading">{exact?.address ?? t('place.rough')}</Text>
            <Text colour="muted">{t(`place.${pickup.secrecy}`)}</Text>
          </>
        ) : (
          <Loaded source={pickup}>
            {place => (
              <>
                <Text variant="heading" selectable>
                  {place.address}
                </Text>
                <Row wrap justify="space-between">
                  <Badge
                    tone="done"
                    icon="car-outline"
                    label={t('place.plate', { plate: place.plate })}
                  />
                  <Button
                    kind="outline"
                    small
                    icon="navigate-outline"
                    label={t('place.directions')}
                    onPress={() => showWay(place)}
                  />
                </Row>
              </>
            )}
          </Loaded>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { height: 140 },
  words: { padding: 16 },
});
