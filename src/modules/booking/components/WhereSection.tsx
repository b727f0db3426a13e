import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Point } from '@domain/geo';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { areaAround } from '@/helpers/mapArea';
import { useDevice } from '@/providers/outside';
import { radius } from '@/theme/metrics';

const ROUGH_KM = 0.2;

/** A circle and no pin, because the public point is only approximate. */
export function WhereSection({ lat, lng }: Point) {
  const { t } = useTranslation('booking');
  const { Map } = useDevice();
  const centre = { lat, lng };
  return (
    <Section ruled icon="location-outline" title={t('car.where')}>
      <Map
        still
        label={t('car.map')}
        area={areaAround(centre, 2.5 * ROUGH_KM)}
        circle={{ centre, radiusKm: ROUGH_KM }}
        pins={[]}
        style={styles.map}
      />
      <Text variant="meta" colour="muted">
        {t('car.whereHint')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, borderRadius: radius.large },
});
