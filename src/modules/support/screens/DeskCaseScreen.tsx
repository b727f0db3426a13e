import { useTranslation } from 'react-i18next';
import type { SupportCase } from '@domain/records/support';
import { isTripCase } from '@domain/support/cases';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { PlainPage } from '@/components/Page/PlainPage';
import { useLeave } from '@/hooks/useLeave';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { CaseCard } from '../components/CaseCard';
import { DeskButton } from '../components/DeskButton';
import { SuspendButton } from '../components/moderated';
import { Parties, sidesOf } from '../components/Parties';
import { ReportedThing } from '../components/ReportedThing';
import { TripRow } from '../components/rows';
import { TripFile } from '../components/TripFile';
import { TripRemedies } from '../components/TripRemedies';
import { WithRecord } from '../components/WithRecord';

function Background({ supportCase }: { supportCase: SupportCase }) {
  const { userId, bookingId, report, kind } = supportCase;
  if (report) {
    return (
      <>
        <ReportedThing report={report} />
        <Parties
          people={[
            ['reported', report.ownerId],
            ['reporter', userId],
          ]}
        >
          {bookingId && (
            <WithRecord from="bookings" id={bookingId}>
              {booking => <TripRow item={booking} />}
            </WithRecord>
          )}
        </Parties>
        <SuspendButton userId={report.ownerId} />
      </>
    );
  }
  return bookingId ? (
    <WithRecord from="bookings" id={bookingId}>
      {booking => (
        <>
          <Parties
            people={sidesOf(booking)}
            askerId={kind === 'question' ? userId : undefined}
          >
            <TripRow item={booking} />
          </Parties>
          <TripRemedies booking={booking} />
          <TripFile booking={booking} />
        </>
      )}
    </WithRecord>
  ) : (
    <Parties people={[['asker', userId]]} />
  );
}

export function DeskCaseScreen({ route }: ScreenProps<'DeskCase'>) {
  const { t } = useTranslation('support');
  const { caseId } = route.params;
  const leave = useLeave();
  return (
    <LoadedPage title={t('cases.title')} source={useRecord('cases', caseId)}>
      {supportCase => (
        <PlainPage
          title={t('cases.title')}
          footer={
            supportCase.status === 'open' && (
              <DeskButton
                kind="primary"
                action="closeCase"
                wording={
                  isTripCase(supportCase.kind) ? 'closeTripCase' : 'closeCase'
                }
                input={{ caseId }}
                onDone={leave}
              />
            )
          }
        >
          <CaseCard supportCase={supportCase} />
          <Background supportCase={supportCase} />
        </PlainPage>
      )}
    </LoadedPage>
  );
}
