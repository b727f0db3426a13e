import { useTranslation } from 'react-i18next';
import { anyTripOfRenter } from '@domain/queries/account';
import { Callout } from '@/components/Callout/Callout';
import { useLeave } from '@/hooks/useLeave';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { LicenceFormPage } from '../components/LicenceFormPage';

export function LicenceEditorScreen() {
  const { t } = useTranslation('account');
  const booked = useList(
    anyTripOfRenter(useMe().id, ['requested', 'confirmed']),
  );
  return (
    <LicenceFormPage title={t('licence.editTitle')} onSent={useLeave()}>
      {booked.data?.length ? (
        <Callout
          tone="waiting"
          icon="warning-outline"
          title={t('licence.bookedTitle')}
          text={t('licence.booked')}
        />
      ) : (
        <Callout text={t('licence.recheck')} />
      )}
    </LicenceFormPage>
  );
}
