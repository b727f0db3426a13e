import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { renterExit } from '@domain/booking/moves';
import { amountKept } from '@domain/booking/payments';
import type { Booking } from '@domain/records/trips';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { AmountLine } from '../Price/AmountLine';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSituation } from '@/hooks/useSituation';

type Props = { booking: Booking };
type SheetProps = Props & {
  exit: NonNullable<ReturnType<typeof renterExit>>;
  onClose(): void;
};

function ExitSheet({ booking, exit, onClose }: SheetProps) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const cancelling = useAction('trip.cancel');
  // It never falls under the thumb: only once the server has said that it fell.
  const [promised, setPromised] = useState(exit.refund);
  const refund = exit.name === 'leaveFree' ? exit.refund : promised;
  const { currency } = booking;
  const paid = amountKept(booking);

  async function cancel() {
    const outcome = await cancelling.run({ bookingId: booking.id, refund });
    if (outcome.ok) {
      onClose();
    } else if (outcome.refusal.code === 'refundChanged') {
      setPromised(Number(outcome.refusal.facts?.amount));
    }
  }

  return (
    <ConfirmSheet
      title={t(`exit.${exit.name}.title`)}
      text={t(refund < paid ? 'exit.halfText' : `exit.${exit.name}.text`)}
      confirm={{
        kind: 'danger',
        label: t(`exit.${exit.name}.confirm`, {
          amount: format.money(refund, currency),
        }),
        busy: cancelling.busy,
        onPress: cancel,
      }}
      dismissLabel={t('exit.keep')}
      refusal={cancelling.refusal}
      onClose={onClose}
    >
      <Card>
        <AmountLine label={t('exit.total')} amount={paid} currency={currency} />
        {refund < paid && (
          <AmountLine
            label={t('exit.kept')}
            amount={refund - paid}
            currency={currency}
          />
        )}
        <AmountLine
          isSum
          label={t('money.back')}
          amount={refund}
          currency={currency}
        />
      </Card>
    </ConfirmSheet>
  );
}

/** The renter's best way out of a trip, with the exact refund before it is taken. */
export function ExitButton({ booking }: Props) {
  const { t } = useTranslation('trips');
  const exit = renterExit(useSituation(booking).situation);
  const [asking, setAsking] = useState(false);
  return (
    exit && (
      <>
        <Button
          kind="danger"
          label={t(`exit.${exit.name}.button`)}
          onPress={() => setAsking(true)}
        />
        {asking && (
          <ExitSheet
            booking={booking}
            exit={exit}
            onClose={() => setAsking(false)}
          />
        )}
      </>
    )
  );
}
