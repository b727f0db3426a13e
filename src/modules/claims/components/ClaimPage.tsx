import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@domain/records/claims';
import { Button } from '@/components/Button/Button';
import { PlainPage } from '@/components/Page/PlainPage';
import { useFormat } from '@/hooks/useFormat';
import { useClaimMoves } from '../hooks/useClaimMoves';
import { ContestSheet } from './ContestSheet';
import { PaySheet } from './PaySheet';

type Props = { claim: Claim; children: ReactNode };

/** A claim's frame, with the answers that the renter may give pinned at its foot. */
export function ClaimPage({ claim, children }: Props) {
  const { t } = useTranslation('claims');
  const can = useClaimMoves(claim);
  const [sheet, setSheet] = useState<'pay' | 'contest'>();
  const close = () => setSheet(undefined);
  const amount = useFormat().money(claim.amount, claim.currency);
  const paying = (['accept', 'pay'] as const).find(can);
  return (
    <PlainPage
      title={t(`titles.${claim.type}`)}
      footer={
        paying && (
          <>
            <Button
              label={t(`answer.${paying}`, { amount })}
              onPress={() => setSheet('pay')}
            />
            {can('contest') && (
              <Button
                kind="outline"
                small
                label={t('answer.contest')}
                onPress={() => setSheet('contest')}
              />
            )}
          </>
        )
      }
    >
      {children}
      {sheet === 'pay' && <PaySheet claim={claim} onClose={close} />}
      {sheet === 'contest' && <ContestSheet claim={claim} onClose={close} />}
    </PlainPage>
  );
}
