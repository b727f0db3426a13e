import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { licenceProblem } from '@domain/licence';
import { Callout } from '@/components/Callout/Callout';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useSearchTimes, useSearchZone } from '@/hooks/useSearchPlan';

/** Says now what would otherwise stop the renter at Checkout. */
export function LicenceReminder() {
  const { t } = useTranslation('search');
  const format = useFormat();
  const navigation = useNavigation();
  const [times] = useSearchTimes();
  const code = licenceProblem(useMe().licence, times.end, useSearchZone());
  return (
    code && (
      <Callout
        tone="waiting"
        icon="id-card-outline"
        title={t('home.licence')}
        text={format.refusal({ code })}
        onPress={() => navigation.navigate('Licence')}
      />
    )
  );
}
