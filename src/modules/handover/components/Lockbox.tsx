import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Column } from '@/components/Layout/Layout';
import { Loaded } from '@/components/Loaded/Loaded';
import { ConfirmButton } from '@/components/Sheet/ConfirmButton';
import { Text } from '@/components/Text/Text';
import { useAction } from '@/hooks/useAction';
import { useAnswer } from '@/hooks/useAnswer';
import { useSituation } from '@/hooks/useSituation';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

type Props = { booking: Booking };

function Lockout({ booking }: Props) {
  const { t } = useTranslation('handover');
  const { can } = useSituation(booking);
  const reporting = useAction('trip.reportLockedOut');
  const gettingIn = useAction('trip.gotIn');
  const trip = { bookingId: booking.id };
  if (can('gotIn')) {
    return (
      <>
        <RefusalCallout refusal={gettingIn.refusal} />
        <Button
          kind="outline"
          label={t('lockbox.gotIn')}
          busy={gettingIn.busy}
          onPress={() => gettingIn.run(trip)}
        />
      </>
    );
  }
  return (
    can('reportLockedOut') && (
      <ConfirmButton
        opener={{ kind: 'outline', small: true, label: t('lockbox.stuck') }}
        title={t('lockbox.stuckTitle')}
        text={t('lockbox.stuckText')}
        confirm={{
          label: t('lockbox.alert'),
          busy: reporting.busy,
          onPress: () => reporting.run(trip),
        }}
        refusal={reporting.refusal}
      />
    )
  );
}

/** The code is asked for each time it is shown, and is never stored on the phone. */
export function Lockbox({ booking }: Props) {
  const { t } = useTranslation('handover');
  const styles = useStyles();
  // Asked again on coming back from the thread, in case the host has corrected it.
  const answer = useAnswer(
    'trip.lockboxCode',
    useIsFocused() ? { bookingId: booking.id } : null,
  );
  return (
    <Column>
      <Loaded source={answer}>
        {({ code }) => (
          <Column gap={4} style={styles.box}>
            <Text variant="capital" colour="brandText" centred>
              {t('lockbox.code')}
            </Text>
            <Text variant="code" centred style={styles.code}>
              {code}
            </Text>
            <Text variant="meta" colour="muted" centred>
              {t('lockbox.hint')}
            </Text>
          </Column>
        )}
      </Loaded>
      <Lockout booking={booking} />
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    padding: 20,
    borderRadius: radius.large,
    backgroundColor: palette.brandTint,
  },
  code: { fontSize: 44, lineHeight: 54, letterSpacing: 6 },
}));
