import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { carName } from '@domain/format';
import { Tappable } from '@/components/Button/Tappable';
import { CarStatusBadge } from '@/components/HostCar/CarStatusBadge';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { PublicPhoto } from '@/components/Photo/Photo';
import { Text } from '@/components/Text/Text';
import { themedStyles } from '@/theme/theme';
import { WeekStrip, type WeekProps } from './WeekStrip';

type Props = WeekProps & {
  plate: string;
  isSelected: boolean;
  onToggle(vehicleId: string): void;
};

function CarWeek({ plate, isSelected, onToggle, ...week }: Props) {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  const navigation = useNavigation();
  const { car } = week;
  return (
    <View style={styles.row}>
      <Row gap={0} style={styles.heading}>
        <Tappable
          role="checkbox"
          aria-label={`${carName(car)} ${plate}`}
          aria-checked={isSelected}
          onPress={() => onToggle(car.id)}
          style={styles.tick}
        >
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={24}
            colour={isSelected ? 'brandText' : 'muted'}
          />
        </Tappable>
        <Tappable
          accessibilityHint={t('schedule.title')}
          onPress={() =>
            navigation.navigate('CarSchedule', { vehicleId: car.id })
          }
          style={styles.opener}
        >
          <Row gap={10}>
            <PublicPhoto photoUrl={car.photoUrls[0]} style={styles.photo} />
            <Column gap={0} grow>
              <Text variant="row" numberOfLines={2}>
                {carName(car)}
              </Text>
              <Text variant="meta" colour="muted">
                {plate || car.year}
              </Text>
            </Column>
            {car.status === 'active' ? (
              <Icon name="chevron-forward" size={16} colour="muted" />
            ) : (
              <CarStatusBadge car={car} />
            )}
          </Row>
        </Tappable>
      </Row>
      <WeekStrip {...week} />
    </View>
  );
}

/** Memoised, so that selecting one car redraws that car alone. */
export const FleetRow = memo(CarWeek);

const useStyles = themedStyles(palette => ({
  row: {
    paddingTop: 8,
    paddingBottom: 4,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  heading: { paddingLeft: 10, paddingRight: 16 },
  tick: { alignItems: 'center' },
  opener: { flex: 1 },
  photo: { width: 52, height: 38, borderRadius: 8 },
}));
