import { useTranslation } from 'react-i18next';
import type { Claim } from '@domain/records/claims';
import { ConfirmButton } from '@/components/Sheet/ConfirmButton';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useClaimMoves } from '../hooks/useClaimMoves';

/** The host's way to give a claim up: withdrawing one they filed, or waiving a late one. */
export function DropClaim({ claim }: { claim: Claim }) {
  const { t } = useTranslation('claims');
  const { id: claimId, type, stage } = claim;
  const name = type === 'late' ? 'waive' : 'withdraw';
  const can = useClaimMoves(claim);
  const { run, busy, refusal } = useAction(`claim.${name}`);
  const amount = useFormat().money(claim.amount, claim.currency);
  const effect = stage === 'accruing' || stage === 'paid' ? stage : 'unpaid';

  return (
    can(name) && (
      <ConfirmButton
        opener={{ kind: 'danger', small: true, label: t(`drop.${name}.open`) }}
        title={t(`drop.${name}.title`)}
        text={t(`drop.${effect}`, { amount })}
        confirm={{
          kind: 'danger',
          label: t(`drop.${name}.confirm`),
          busy,
          onPress: () => run({ claimId }),
        }}
        dismissLabel={t('drop.keep')}
        refusal={refusal}
      />
    )
  );
}
