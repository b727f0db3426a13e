import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { nextStep } from '@domain/booking/nextStep';
import type { Booking } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { useSituation } from '@/hooks/useSituation';
import { useClaimNotice } from '../Claim/useClaimNotice';
import { looks } from './looks';

/** What happens next for this user, in words, with the button that does it. */
export function useNextStep(booking: Booking) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const { situation, party } = useSituation(booking);
  const {
    kind,
    time = 0,
    amount = 0,
    obstacle,
    freeExit,
  } = nextStep(situation, party ?? 'renter');
  const noticeOf = useClaimNotice();
  const { data: claim } = useRecord(
    'claims',
    kind === 'claimOpen' ? booking.openClaimIds.at(-1) : null,
    { keep: true },
  );
  if (claim && party) {
    return {
      kind,
      notice: noticeOf(claim, booking, party),
      action: {
        label: t('go.Claim'),
        onPress: () => navigation.navigate('Claim', { claimId: claim.id }),
      },
    };
  }

  const { icon, tone, screen } = looks[kind];
  const figures = (at: number, sum: number) => ({
    time: format.time(at, booking.timezone),
    amount: format.money(sum, booking.currency),
  });
  const reason = booking.stopped?.reason;
  const ownCancel = party === 'host' ? 'byHost' : 'byRenter';
  const replace = {
    ...figures(time, amount),
    reason: reason && t(`stopped.${reason === ownCancel ? 'byYou' : reason}`),
    obstacle: obstacle && t(`obstacles.${obstacle}`),
  };
  return {
    kind,
    notice: {
      icon,
      tone,
      title: t(`next.${kind}.title`, { replace }),
      text: t(`next.${kind}.text`, { replace }),
    },
    freeExit:
      freeExit && t('freeExit', figures(freeExit.until, freeExit.refund)),
    action: screen && {
      label: t(`go.${screen}`),
      onPress: () =>
        screen === 'Licence'
          ? navigation.navigate(screen)
          : navigation.navigate(screen, { bookingId: booking.id }),
    },
  };
}
