import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { partyOf } from '@domain/booking/moves';
import type { Claim } from '@domain/records/claims';
import { Callout } from '@/components/Callout/Callout';
import { ClaimSummary } from '@/components/Claim/ClaimSummary';
import { useClaimNotice } from '@/components/Claim/useClaimNotice';
import { EvidencePairs } from '@/components/Evidence/EvidencePairs';
import { KnownDamage } from '@/components/Evidence/KnownDamage';
import { Column } from '@/components/Layout/Layout';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { Section } from '@/components/Section/Section';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { ClaimHelp } from '../components/ClaimHelp';
import { ClaimPage } from '../components/ClaimPage';
import { DropClaim } from '../components/DropClaim';
import { TripHeading } from '../components/TripHeading';

function ClaimWithTrip({ claim }: { claim: Claim }) {
  const { t } = useTranslation('claims');
  const party = partyOf(claim, useMe().id);
  const noticeOf = useClaimNotice();
  const trip = useTrip(claim.bookingId);
  return (
    <LoadedPage title={t(`titles.${claim.type}`)} source={trip}>
      {booking => (
        <ClaimPage claim={claim}>
          <Column gap={10}>
            <TripHeading booking={booking} />
            {party && (
              <Callout
                {...pick(noticeOf(claim, booking, party), ['tone', 'text'])}
              />
            )}
          </Column>
          <ClaimSummary claim={claim} booking={booking} />
          <DropClaim claim={claim} />
          {claim.type === 'damage' && <KnownDamage booking={booking} />}
          {claim.type !== 'late' && (
            <Section title={t('evidence.title')} icon="camera-outline">
              <EvidencePairs booking={booking} first={claim.angle} />
            </Section>
          )}
          {party && <ClaimHelp claim={claim} party={party} />}
        </ClaimPage>
      )}
    </LoadedPage>
  );
}

export function ClaimScreen({ route }: ScreenProps<'Claim'>) {
  const { t } = useTranslation('claims');
  const source = useRecord('claims', route.params.claimId, { keep: true });
  return (
    <LoadedPage title={t('titles.any')} source={source}>
      {claim => <ClaimWithTrip key={claim.id} claim={claim} />}
    </LoadedPage>
  );
}
