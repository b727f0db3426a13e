import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { timesRefusal } from '@domain/booking/eligibility';
import { carName } from '@domain/format';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useOpenBooking, useTripFrom } from '@/hooks/useOpenBooking';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { IconButton } from '../Button/IconButton';
import { Tappable } from '../Button/Tappable';
import { Column, Row } from '../Layout/Layout';
import { PublicPhoto } from '../Photo/Photo';
import { Text } from '../Text/Text';

/** Leads back to a booking that was left at Checkout, or to the trip it became. */
export function ResumeBooking() {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const [open, , forget] = useOpenBooking();
  const trip = useTripFrom(useIsFocused() ? open : null);
  if (!open || (!trip && timesRefusal(open.plan, now))) {
    return null;
  }
  const { car, plan, requestId } = open;
  const unfinished = requestId ? 'interrupted' : 'unpaid';

  function resume() {
    if (trip) {
      forget();
      navigation.navigate('Trip', { bookingId: trip.id });
    } else {
      navigation.navigate('Checkout', { vehicleId: car.id });
    }
  }

  return (
    <Row gap={0} style={styles.card}>
      <Tappable onPress={resume} style={styles.main}>
        <Row gap={12}>
          <PublicPhoto photoUrl={car.photoUrls[0]} style={styles.photo} />
          <Column gap={1} grow>
            <Text variant="row" colour="brandText">
              {t(`resume.${trip ? 'booked' : unfinished}`)}
            </Text>
            <Text variant="metaStrong" numberOfLines={1}>
              {carName(car)}
            </Text>
            <Text variant="meta" colour="muted">
              {format.time(plan.start, car.timezone)}
            </Text>
          </Column>
        </Row>
      </Tappable>
      <IconButton
        icon="close"
        colour="muted"
        label={t('resume.dismiss')}
        onPress={forget}
      />
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    paddingRight: 4,
    borderRadius: radius.large,
    backgroundColor: palette.brandTint,
  },
  main: { flex: 1, padding: 10, paddingRight: 0 },
  photo: { width: 72, height: 56, borderRadius: radius.field },
}));
