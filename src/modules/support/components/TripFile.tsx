import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { EvidencePairs } from '@/components/Evidence/EvidencePairs';
import { KnownDamage } from '@/components/Evidence/KnownDamage';
import { Column } from '@/components/Layout/Layout';
import { Segments } from '@/components/Segments/Segments';
import { TripRecordList } from '@/components/TripRecord/TripRecordList';
import { Transcript } from './Transcript';

const parts = ['photos', 'messages', 'record'] as const;

type Props = { booking: Booking; claim?: Claim };

/** All that there is to judge a trip by. */
export function TripFile({ booking, claim }: Props) {
  const { t } = useTranslation('support');
  const [part, setPart] = useState<(typeof parts)[number]>(
    claim && claim.type !== 'late' ? 'photos' : 'record',
  );
  return (
    <Column gap={16}>
      <Segments
        label={t('trip.evidence')}
        options={parts.map(value => ({ value, label: t(`trip.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      {part === 'photos' && (
        <>
          <KnownDamage booking={booking} />
          <EvidencePairs booking={booking} first={claim?.angle} />
        </>
      )}
      {part === 'messages' && <Transcript booking={booking} />}
      {part === 'record' && <TripRecordList booking={booking} />}
    </Column>
  );
}
