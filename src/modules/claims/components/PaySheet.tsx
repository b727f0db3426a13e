import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@domain/records/claims';
import { CardChoice } from '@/components/Cards/CardChoice';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useClaimMoves } from '../hooks/useClaimMoves';

type Props = { claim: Claim; onClose(): void };

/** Stays up through a declined card, and closes itself once nothing is to pay. */
export function PaySheet({ claim, onClose }: Props) {
  const { t } = useTranslation('claims');
  const { cards } = useMe();
  const can = useClaimMoves(claim);
  const [{ id: claimId, amount, currency, tries }] = useState(claim);
  const [cardId, setCardId] = useState(cards[0]?.id ?? null);
  const paying = useAction(can('accept') ? 'claim.accept' : 'claim.pay');
  const money = { amount: useFormat().money(amount, currency) };

  const isCharging = claim.stage === 'collecting';
  const isOver = !isCharging && !can('accept') && !can('pay');
  useEffect(() => {
    if (isOver) {
      onClose();
    }
  }, [isOver, onClose]);

  const busy = paying.busy || isCharging;
  const wasDeclined = !busy && can('pay') && claim.tries > tries;
  const words = claim.declinedAt ? 'settle' : 'accept';
  return (
    <ConfirmSheet
      title={t(`answer.${words}Title`)}
      text={t(`answer.${words}Text`, money)}
      confirm={{
        label: t('answer.payNow', money),
        busy,
        disabled: !cardId,
        onPress: () => cardId && paying.run({ claimId, amount, cardId }),
      }}
      dismissLabel={busy ? t('answer.leaveCharging') : undefined}
      refusal={
        paying.refusal ?? (wasDeclined ? { code: 'cardDeclined' } : null)
      }
      onClose={onClose}
    >
      <CardChoice cardId={cardId} onChange={setCardId} />
    </ConfirmSheet>
  );
}
