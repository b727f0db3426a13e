import { useTranslation } from 'react-i18next';
import { EvidencePairs } from '@/components/Evidence/EvidencePairs';
import { KnownDamage } from '@/components/Evidence/KnownDamage';
import { Loaded } from '@/components/Loaded/Loaded';
import { PlainPage } from '@/components/Page/PlainPage';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';

export function EvidenceScreen({ route }: ScreenProps<'Evidence'>) {
  const { t } = useTranslation('claims');
  const trip = useRecord('bookings', route.params.bookingId, { keep: true });
  return (
    <PlainPage title={t('evidence.title')}>
      <Loaded source={trip}>
        {booking => (
          <>
            <EvidencePairs booking={booking} />
            <KnownDamage booking={booking} />
          </>
        )}
      </Loaded>
    </PlainPage>
  );
}
