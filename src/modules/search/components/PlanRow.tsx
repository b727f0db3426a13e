import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/Button/Tappable';
import { Icon } from '@/components/Icon/Icon';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { usePlanText } from '../hooks/usePlanText';

const parts = {
  where: { icon: 'location-outline', route: 'PlaceSearch' },
  when: { icon: 'calendar-outline', route: 'TripTimes' },
} as const;

/** The place or the times being searched for; a tap changes it. */
export function PlanRow({ part }: { part: keyof typeof parts }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const text = usePlanText()[part];
  const { icon, route } = parts[part];
  return (
    <Tappable
      aria-label={`${t(`home.${part}`)}, ${text}`}
      onPress={() => navigation.navigate(route)}
      style={styles.row}
    >
      <Row gap={10}>
        <Icon name={icon} size={19} colour="brandText" />
        <Text variant="row" numberOfLines={2} grow>
          {text}
        </Text>
        <Icon name="chevron-forward" size={16} colour="muted" />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 4 },
});
