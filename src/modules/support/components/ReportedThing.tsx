import { getTimeZone } from 'react-native-localize';
import type { SupportCase } from '@domain/records/support';
import { RuledCard } from '@/components/Card/Card';
import { Text } from '@/components/Text/Text';
import { ModeratedCar, ModeratedReview } from './moderated';
import { QuotedMessage } from './Transcript';
import { WithRecord } from './WithRecord';

type Props = { report: NonNullable<SupportCase['report']> };

export function ReportedThing({ report: { kind, id } }: Props) {
  switch (kind) {
    case 'listing':
      return (
        <WithRecord from="vehicles" id={id}>
          {car => (
            <RuledCard>
              <ModeratedCar item={car}>
                {!!car.description && <Text selectable>{car.description}</Text>}
              </ModeratedCar>
            </RuledCard>
          )}
        </WithRecord>
      );
    case 'review':
      return (
        <WithRecord from="reviews" id={id}>
          {review => (
            <RuledCard>
              <ModeratedReview item={review} />
            </RuledCard>
          )}
        </WithRecord>
      );
    case 'message':
      return (
        <WithRecord from="messages" id={id}>
          {message => <QuotedMessage message={message} zone={getTimeZone()} />}
        </WithRecord>
      );
    case 'user':
      return null;
  }
}
