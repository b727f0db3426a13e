import { useTranslation } from 'react-i18next';
import { anyTripOfRenter } from '@domain/queries/account';
import { Callout } from '@/components/Callout/Callout';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { LicenceFormPage } from '../components/LicenceFormPage';

export function LicenceEditorScreen({
  navigation,
}: ScreenProps<'LicenceEditor'>) {
  const { t } = useTranslation('account');
  const booked = useList(
    anyTripOfRenter(useMe().id, ['requested', 'confirmed']),
  );
  return (
    <LicenceFormPage
      title={t('licence.editTitle')}
      onSent={() => navigation.isFocused() && navigation.goBack()}
    >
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
