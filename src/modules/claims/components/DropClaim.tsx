import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@domain/records/claims';
import { Button } from '@/components/Button/Button';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useClaimMoves } from '../hooks/useClaimMoves';

/** The host's way to give a claim up: withdrawing one they filed, or waiving a late one. */
export function DropClaim({ claim }: { claim: Claim }) {
  const { t } = useTranslation('claims');
  const { id: claimId, type, stage } = claim;
  const name = type === 'late' ? 'waive' : 'withdraw';
  const can = useClaimMoves(claim);
  const [isAsking, setAsking] = useState(false);
  const { run, busy, refusal } = useAction(`claim.${name}`);
  const amount = useFormat().money(claim.amount, claim.currency);
  const effect = stage === 'accruing' || stage === 'paid' ? stage : 'unpaid';

  async function drop() {
    if ((await run({ claimId })).ok) {
      setAsking(false);
    }
  }

  return (
    can(name) && (
      <>
        <Button
          kind="danger"
          small
          label={t(`drop.${name}.open`)}
          onPress={() => setAsking(true)}
        />
        {isAsking && (
          <ConfirmSheet
            title={t(`drop.${name}.title`)}
            text={t(`drop.${effect}`, { amount })}
            confirm={{
              kind: 'danger',
              label: t(`drop.${name}.confirm`),
              busy,
              onPress: drop,
            }}
            dismissLabel={t('drop.keep')}
            refusal={refusal}
            onClose={() => setAsking(false)}
          />
        )}
      </>
    )
  );
}
