import { useTranslation } from 'react-i18next';
import { deadlines } from '@domain/booking/deadlines';
import { renterExit } from '@domain/booking/moves';
import type { Situation } from '@domain/booking/row';
import type { Booking } from '@domain/records/trips';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSituation } from '@/hooks/useSituation';
import { ExitButton } from '@/components/Exit/ExitButton';

function termsNow({ booking, now }: Situation) {
  const periods = [
    { terms: 'full', until: deadlines.fullRefund(booking) },
    { terms: 'half', until: booking.start },
    { terms: 'none', until: booking.end },
  ] as const;
  return booking.status === 'requested'
    ? ({ terms: 'request', until: deadlines.hostAnswer(booking) } as const)
    : booking.status === 'confirmed' &&
        periods.find(({ until }) => now < until);
}

/** The terms that hold now. A free exit is offered at the top of the page instead. */
export function RenterCancel({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { situation } = useSituation(booking);
  const exit = renterExit(situation);
  const period = termsNow(situation);
  if (!period || exit?.name === 'leaveFree') {
    return null;
  }
  return (
    <Section quiet title={t('exit.section')}>
      <Text colour="muted">
        {t(`exit.terms.${period.terms}`, {
          time: format.time(period.until, booking.timezone),
          amount: format.money(exit?.refund ?? 0, booking.currency),
        })}
      </Text>
      {period.terms !== 'request' && (
        <Text variant="meta" colour="muted">
          {t('exit.freeExits')}
        </Text>
      )}
      <ExitButton booking={booking} />
    </Section>
  );
}
