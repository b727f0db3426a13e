import { useTranslation } from 'react-i18next';
import { carName } from '@domain/format';
import {
  allClaimsOfTrip,
  deskReviewsOfTrip,
  deskCasesOfTrip,
} from '@domain/queries/support';
import { TripStatusBadge } from '@/components/Badge/TripStatusBadge';
import { Card } from '@/components/Card/Card';
import { Row } from '@/components/Layout/Layout';
import { Loaded } from '@/components/Loaded/Loaded';
import { PlainPage } from '@/components/Page/PlainPage';
import { Text } from '@/components/Text/Text';
import { TripSpan } from '@/components/TripSpan/TripSpan';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { Fact } from '../components/Fact';
import { ModeratedReview } from '../components/moderated';
import { Parties, sidesOf } from '../components/Parties';
import { RecordGroup } from '../components/RecordGroup';
import { CaseRow, ClaimRow } from '../components/rows';
import { TripFile } from '../components/TripFile';
import { TripRemedies } from '../components/TripRemedies';

export function DeskTripScreen({ route }: ScreenProps<'DeskTrip'>) {
  const { t } = useTranslation('support');
  const { bookingId } = route.params;
  return (
    <PlainPage title={t('trip.title')}>
      <Loaded source={useRecord('bookings', bookingId)}>
        {booking => (
          <>
            <Card>
              <Row wrap justify="space-between">
                <Text variant="section">{carName(booking.car)}</Text>
                <TripStatusBadge status={booking.status} />
              </Row>
              <TripSpan span={booking} zone={booking.timezone} />
              <Fact label={t('trip.reference')} value={bookingId} />
            </Card>
            <Parties people={sidesOf(booking)} />
            <TripRemedies booking={booking} />
            <RecordGroup
              title={t('trip.claims')}
              of={bookingId}
              queryOf={allClaimsOfTrip}
              row={ClaimRow}
            />
            <RecordGroup
              title={t('trip.cases')}
              of={bookingId}
              queryOf={deskCasesOfTrip}
              row={CaseRow}
            />
            <RecordGroup
              title={t('trip.reviews')}
              of={bookingId}
              queryOf={deskReviewsOfTrip}
              row={ModeratedReview}
            />
            <TripFile booking={booking} />
          </>
        )}
      </Loaded>
    </PlainPage>
  );
}
