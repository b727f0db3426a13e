import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { carName } from '@domain/format';
import type { Match } from '@domain/search/wish';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { Tappable } from '../Button/Tappable';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { PublicPhoto } from '../Photo/Photo';
import { RatingSummary } from '../Rating/Rating';
import { Text } from '../Text/Text';

/** A found car in little room: its photo, distance, rating and trip total. */
export function MatchRow({
  car,
  km,
  total,
  delivered,
  onPress,
}: Match & { delivered?: boolean; onPress(): void }) {
  const { t } = useTranslation('search');
  const format = useFormat();
  return (
    <Tappable onPress={onPress}>
      <Row gap={12}>
        <PublicPhoto photoUrl={car.photoUrls[0]} style={styles.photo} />
        <Column gap={2} grow>
          <Text variant="heading" numberOfLines={2}>
            {carName(car)}
          </Text>
          <Row wrap style={styles.facts}>
            <RatingSummary rating={car} />
            <Text variant="meta" colour="muted">
              {format.away(km)}
            </Text>
          </Row>
          <Text variant="heading" colour="brandText">
            {t(delivered ? 'car.totalDelivered' : 'car.total', {
              amount: format.money(total, car.currency),
            })}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={16} colour="muted" />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  photo: { width: 88, height: 66, borderRadius: radius.field },
  facts: { rowGap: 0 },
});
