import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from 'es-toolkit';
import {
  extensionRange,
  extensionRefusal,
  quoteExtension,
} from '@domain/booking/extension';
import { lateChargeAt } from '@domain/booking/sums';
import type { Vehicle } from '@domain/records/cars';
import type { Booking } from '@domain/records/trips';
import { HOUR, SECOND } from '@domain/time';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';

/** The extra time being chosen, what it costs, and paying for it. */
export function useExtension(booking: Booking) {
  const { t } = useTranslation('trips');
  const { licence, cards } = useMe();
  const now = useNow(5 * SECOND);
  const car = useRecord('vehicles', booking.vehicleId);
  const paying = useAction('trip.extend');
  const [wanted, setWanted] = useState(HOUR);
  const [cardId, setCardId] = useState(cards[0]?.id ?? null);

  function offerFor(schedule: Vehicle) {
    const { after, latest } = extensionRange(booking, schedule, now);
    const most = Math.max(0, latest - after);
    const least = Math.min(HOUR, most);
    const extra = clamp(wanted, least, most);
    const end = after + extra;
    return {
      latest,
      least,
      most,
      extra,
      end,
      price: quoteExtension(booking, end, now),
      lateCharge: lateChargeAt(booking, now),
      refusal: extensionRefusal(booking, schedule, licence, end, now),
    };
  }

  async function pay({ end, price }: ReturnType<typeof offerFor>) {
    // An extension that costs nothing needs no card; any other is refused without one.
    const order = {
      bookingId: booking.id,
      end,
      total: price.total,
      cardId: cardId ?? 'none',
    };
    if ((await paying.run(order)).ok) {
      toast(t('extend.done'));
    }
  }

  return {
    offer: { ...car, data: car.data && offerFor(car.data) },
    setWanted,
    cardId,
    setCardId,
    paying,
    pay,
  };
}
