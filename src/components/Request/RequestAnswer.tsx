import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deadlines } from '@domain/booking/deadlines';
import type { Booking } from '@domain/records/trips';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSituation } from '@/hooks/useSituation';
import { Badge } from '../Badge/Badge';
import { Button } from '../Button/Button';
import { RefusalCallout } from '../Callout/Callout';
import { Column, Row } from '../Layout/Layout';
import { PersonRow } from '../Person/PersonRow';
import { DeclineSheet } from './DeclineSheet';

/** Who is asking, how long is left, and the host's two answers. It draws no card. */
export function RequestAnswer({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { situation, can } = useSituation(booking);
  const accepting = useAction('trip.accept');
  const [declining, setDeclining] = useState(false);
  const isOpen = can('accept');
  const left = format.duration(deadlines.hostAnswer(booking) - situation.now);

  async function accept() {
    if ((await accepting.run({ bookingId: booking.id })).ok) {
      toast(t('request.accepted'));
    }
  }

  return (
    <Column>
      <PersonRow userId={booking.renterId} party="renter" />
      <Row>
        <Badge
          icon="time-outline"
          tone={isOpen ? 'waiting' : 'stopped'}
          label={isOpen ? t('request.timeLeft', { left }) : t('request.lapsed')}
        />
      </Row>
      <RefusalCallout refusal={accepting.refusal} />
      <Row gap={10}>
        <Button
          kind="danger"
          small
          grow
          label={t('request.decline')}
          disabled={accepting.busy}
          onPress={() => setDeclining(true)}
        />
        <Button
          small
          grow
          label={t('request.accept')}
          busy={accepting.busy}
          disabled={!isOpen}
          onPress={accept}
        />
      </Row>
      {declining && (
        <DeclineSheet
          bookingId={booking.id}
          onClose={() => setDeclining(false)}
        />
      )}
    </Column>
  );
}
