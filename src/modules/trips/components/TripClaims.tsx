import { useTranslation } from 'react-i18next';
import { claimsOfTrip } from '@domain/queries/core';
import type { Booking } from '@domain/records/trips';
import { ClaimLinks } from '@/components/Claim/ClaimLinks';
import { Loaded } from '@/components/Loaded/Loaded';
import { Section } from '@/components/Section/Section';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';

export function TripClaims({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const me = useMe();
  const mayHaveAny = booking.lateHours > 0 || booking.completedAt !== null;
  const source = useList(mayHaveAny ? claimsOfTrip(booking.id, me.id) : null, {
    keep: true,
  });
  if (!source.data?.length && booking.openClaimIds.length === 0) {
    return null;
  }
  return (
    <Section quiet title={t('detail.claims')}>
      <Loaded source={source}>
        {claims => <ClaimLinks claims={claims} zone={booking.timezone} />}
      </Loaded>
    </Section>
  );
}
