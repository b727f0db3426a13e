import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { carName } from '@domain/format';
import type { Booking, Party } from '@domain/records/trips';
import { TripStatusBadge } from '@/components/Badge/TripStatusBadge';
import { Tappable } from '@/components/Button/Tappable';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { BackButton } from '@/components/Page/parts';
import { PersonRow } from '@/components/Person/PersonRow';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

type Props = { booking: Booking; other: Party };

/** Who the thread is with, and the trip that it is about. */
export function ThreadHeader({ booking, other }: Props) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ marginTop: top }}>
      <Row gap={2} style={styles.person}>
        <BackButton />
        <Column grow>
          <PersonRow userId={booking[`${other}Id`]} party={other} />
        </Column>
      </Row>
      <Tappable
        accessibilityHint={t('thread.openTrip')}
        onPress={() =>
          navigation.navigate('Trip', { bookingId: booking.id }, { pop: true })
        }
        style={styles.trip}
      >
        <Row>
          <Column gap={0} grow>
            <Text variant="row" numberOfLines={1}>
              {carName(booking.car)}
            </Text>
            <Text variant="meta" colour="muted">
              {format.time(booking.start, booking.timezone)}
            </Text>
          </Column>
          <TripStatusBadge status={booking.status} />
          <Icon name="chevron-forward" size={16} colour="muted" />
        </Row>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  person: { paddingVertical: 8, paddingLeft: 6, paddingRight: sizes.gutter },
  trip: {
    paddingVertical: 8,
    paddingHorizontal: sizes.gutter,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
}));
