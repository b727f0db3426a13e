import { useTranslation } from 'react-i18next';
import { typesLeftToFile } from '@domain/claims/claim';
import { claimsOfTrip } from '@domain/queries/core';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { ClaimForm } from '../components/ClaimForm';

export function FileClaimScreen({
  route,
  navigation,
}: ScreenProps<'FileClaim'>) {
  const { t } = useTranslation('claims');
  const { bookingId } = route.params;
  const trip = useTrip(bookingId);
  const filed = useList(claimsOfTrip(bookingId, useMe().id), { keep: true });
  const title = t('file.title');
  const [first, ...others] = typesLeftToFile(filed.data ?? []);
  return (
    <LoadedPage title={title} source={filed}>
      {() => (
        <LoadedPage title={title} source={trip}>
          {booking =>
            first && booking.awaitsHostReview ? (
              <ClaimForm
                booking={booking}
                types={[first, ...others]}
                onFiled={claimId => navigation.replace('Claim', { claimId })}
              />
            ) : (
              <PlainPage title={title}>
                <StateMessage
                  icon="time-outline"
                  tone="done"
                  title={t('file.closed')}
                  text={t('review.closed')}
                  action={{
                    label: t('help.ask'),
                    onPress: () =>
                      navigation.replace('AskSupport', { bookingId }),
                  }}
                />
              </PlainPage>
            )
          }
        </LoadedPage>
      )}
    </LoadedPage>
  );
}
