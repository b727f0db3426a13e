import { useTranslation } from 'react-i18next';
import { StepBand } from '@/components/StepBand/StepBand';
import { useDraft } from '@/hooks/useDraft';
import { LicenceFormPage } from '../components/LicenceFormPage';
import { licenceStep } from '../licenceStep';

export function LicenceStepScreen() {
  const { t } = useTranslation('account');
  const [, , putOff] = useDraft(licenceStep);
  return (
    <LicenceFormPage title={t('joining.title')} onPutOff={putOff}>
      <StepBand
        step={2}
        steps={2}
        title={t('joining.licence')}
        detail={t('licence.none.text')}
      />
    </LicenceFormPage>
  );
}
