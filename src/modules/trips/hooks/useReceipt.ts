import { useTranslation } from 'react-i18next';
import { receiptOf } from '@domain/booking/sums';
import { carName } from '@domain/format';
import { tripLedgerOfHost, tripLedgerOfRenter } from '@domain/queries/trips';
import type { LedgerEntry } from '@domain/records/payments';
import type { Booking, Party } from '@domain/records/trips';
import { toast } from '@/helpers/toast';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { useDevice } from '@/providers/outside';

const ledgers = { renter: tripLedgerOfRenter, host: tripLedgerOfHost };

/** One side's receipt in words, the same on the screen and in the shared file. */
export function useReceipt(booking: Booking, party: Party) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const device = useDevice();
  const me = useMe();
  const ledger = useList(ledgers[party](booking.id, me.id));
  const money = (amount: number) => format.money(amount, booking.currency);
  const when = (time: number) =>
    (['fullDate', 'clock'] as const)
      .map(style => format.time(time, booking.timezone, style))
      .join(', ');

  function word(entries: LedgerEntry[]) {
    const { lines, total } = receiptOf(entries, party);
    return {
      car: carName(booking.car),
      facts: [
        `${when(booking.start)} – ${when(booking.end)}`,
        t('receipt.issuedTo', { name: me.displayName }),
        t('receipt.reference', { id: booking.id }),
      ],
      lines: lines.map(({ id, at, kind, amount }) => ({
        id,
        label: t(`receipt.lines.${kind}`),
        detail: when(at),
        amount,
      })),
      sum: { label: t(`receipt.total.${party}`), amount: total },
    };
  }

  function share({ car, facts, lines, sum }: ReturnType<typeof word>) {
    const text = [
      t('receipt.heading'),
      car,
      ...facts,
      '',
      ...lines.map(
        line => `${line.detail} · ${line.label} · ${money(line.amount)}`,
      ),
      '',
      `${sum.label} · ${money(sum.amount)} (${booking.currency})`,
    ].join('\n');
    return device
      .shareFile({
        name: `kerbkey-${booking.id}.txt`,
        type: 'text/plain',
        text,
      })
      .catch(() => toast(t('receipt.notShared'), 'error'));
  }

  return { ...ledger, data: ledger.data && word(ledger.data), share };
}
