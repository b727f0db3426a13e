import { useTranslation } from 'react-i18next';
import { rulingsOn } from '@domain/support/rulings';
import { Callout } from '@/components/Callout/Callout';
import { ClaimSummary } from '@/components/Claim/ClaimSummary';
import { Row } from '@/components/Layout/Layout';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { PlainPage } from '@/components/Page/PlainPage';
import { useLeave } from '@/hooks/useLeave';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { ClaimButtons } from '../components/ClaimButtons';
import { Parties, sidesOf } from '../components/Parties';
import { TripRow } from '../components/rows';
import { TripFile } from '../components/TripFile';
import { WithRecord } from '../components/WithRecord';

export function DeskClaimScreen({ route }: ScreenProps<'DeskClaim'>) {
  const { t } = useTranslation(['claims', 'support']);
  const leave = useLeave();
  return (
    <LoadedPage
      title={t('titles.any')}
      source={useRecord('claims', route.params.claimId)}
    >
      {claim => (
        <PlainPage
          title={t(`titles.${claim.type}`)}
          footer={
            rulingsOn(claim).length > 0 && (
              <Row>
                <ClaimButtons claim={claim} onDone={leave} />
              </Row>
            )
          }
        >
          <WithRecord from="bookings" id={claim.bookingId}>
            {booking => (
              <>
                <ClaimSummary claim={claim} booking={booking} />
                {claim.stage === 'withSupport' && !claim.renterNote && (
                  <Callout tone="waiting" text={t('support:trip.unanswered')} />
                )}
                <Parties people={sidesOf(booking)}>
                  <TripRow item={booking} />
                </Parties>
                <TripFile booking={booking} claim={claim} />
              </>
            )}
          </WithRecord>
        </PlainPage>
      )}
    </LoadedPage>
  );
}
