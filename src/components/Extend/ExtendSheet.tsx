import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '../Button/Button';
import { Callout, RefusalCallout } from '../Callout/Callout';
import { CardChoice } from '../Cards/CardChoice';
import { Column } from '../Layout/Layout';
import { Loaded } from '../Loaded/Loaded';
import { StateMessage } from '../Loaded/StateMessage';
import { AmountLine } from '../Price/AmountLine';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { ExtraTime } from './ExtraTime';
import { useExtension } from './useExtension';

type Props = { booking: Booking; onClose(): void };

export function ExtendSheet({ booking, onClose }: Props) {
  const { t } = useTranslation(['trips', 'common']);
  const format = useFormat();
  const { offer, setWanted, cardId, setCardId, paying, pay } =
    useExtension(booking);
  const { currency, timezone } = booking;
  const money = (amount: number) => ({
    amount: format.money(amount, currency),
  });
  const chosen = offer.data?.most ? offer.data : null;
  const footer = chosen && (
    <>
      <RefusalCallout refusal={chosen.refusal ?? paying.refusal} />
      <Button
        label={
          chosen.price.total > 0
            ? t('extend.pay', money(chosen.price.total))
            : t('extend.free')
        }
        busy={paying.busy}
        disabled={chosen.refusal !== null}
        onPress={() => pay(chosen)}
      />
    </>
  );
  return (
    <Sheet title={t('extend.title')} footer={footer} onClose={onClose}>
      <Loaded source={offer}>
        {({ latest, least, most, extra, end, price, lateCharge }) =>
          most === 0 ? (
            <StateMessage
              icon="calendar-outline"
              tone="waiting"
              title={t('extend.noRoom')}
              text={t('extend.noRoomHint', {
                time: format.time(booking.end, timezone),
              })}
            />
          ) : (
            <>
              <Column gap={2}>
                <Text variant="capital" colour="muted">
                  {t('extend.newEnd')}
                </Text>
                <Text variant="total" aria-live="polite">
                  {format.time(end, timezone)}
                </Text>
                <Text colour="muted">
                  {t('extend.latest', { time: format.time(latest, timezone) })}
                </Text>
              </Column>
              <ExtraTime
                extra={extra}
                least={least}
                most={most}
                onChange={setWanted}
              />
              {lateCharge && (
                <Callout
                  tone="waiting"
                  icon="alarm-outline"
                  text={t('extend.lateStays', money(lateCharge.amount))}
                />
              )}
              <Column gap={10}>
                <AmountLine
                  label={t('extend.extra')}
                  detail={t('extend.sameRates')}
                  amount={price.subtotal}
                  currency={currency}
                />
                <AmountLine
                  label={t('common:price.service')}
                  amount={price.serviceFee}
                  currency={currency}
                />
                <AmountLine
                  isSum
                  label={t('extend.toPay')}
                  amount={price.total}
                  currency={currency}
                />
              </Column>
              {price.total > 0 && (
                <CardChoice cardId={cardId} onChange={setCardId} />
              )}
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
