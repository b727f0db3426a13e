import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout/Callout';
import { useMe } from '@/hooks/useMe';
import { LicenceFormPage } from '../components/LicenceFormPage';
import { LicenceStatusPage } from '../components/LicenceStatusPage';

export function LicenceScreen() {
  const { t } = useTranslation('account');
  const { licence } = useMe();
  return licence ? (
    <LicenceStatusPage licence={licence} />
  ) : (
    <LicenceFormPage title={t('licence.none.action')}>
      <Callout
        icon="id-card-outline"
        title={t('licence.none.title')}
        text={t('licence.none.text')}
      />
    </LicenceFormPage>
  );
}
