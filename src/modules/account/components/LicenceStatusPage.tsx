import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { licenceIsInUse } from '@domain/licenceStanding';
import { anyTripOfRenter } from '@domain/queries/account';
import type { Licence } from '@domain/records/people';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { RuledCard } from '@/components/Card/Card';
import { IconCircle } from '@/components/Icon/Icon';
import { Column } from '@/components/Layout/Layout';
import { PlainPage } from '@/components/Page/PlainPage';
import { Text } from '@/components/Text/Text';
import { countryName } from '@/helpers/countryName';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { useLicenceStanding } from '../hooks/useLicenceStanding';
import { FactRow } from './FactRow';
import { LicencePhoto } from './LicencePhoto';

export function LicenceStatusPage({ licence }: { licence: Licence }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const navigation = useNavigation();
  const { standing, tone, icon } = useLicenceStanding();
  const active = useList(anyTripOfRenter(useMe().id, ['active'])).data ?? [];
  const expiry = format.day(licence.expiry);
  const isInOrder = standing === 'verified' || standing === 'pending';
  return (
    <PlainPage
      title={t('licence.title')}
      footer={
        licenceIsInUse(licence, active.length) ? (
          <Callout text={format.refusal({ code: 'licenceInUse' })} />
        ) : (
          <Button
            kind={isInOrder ? 'outline' : 'primary'}
            label={t(`licence.${standing}.action`)}
            onPress={() => navigation.navigate('LicenceEditor')}
          />
        )
      }
    >
      <Column align="center" gap={8}>
        <IconCircle name={icon} tone={tone} size={76} />
        <Text role="heading" variant="total" centred>
          {t(`licence.${standing}.title`)}
        </Text>
        <Text colour="muted" centred>
          {t(`licence.${standing}.text`, { expiry })}
        </Text>
      </Column>
      {!!licence.rejectionReason && (
        <Callout
          tone="stopped"
          title={t('licence.reason')}
          text={licence.rejectionReason}
        />
      )}
      <RuledCard>
        <FactRow title={t('licence.number')} value={licence.number} />
        <FactRow
          title={t('licence.country')}
          value={countryName(licence.country, format.locale) ?? licence.country}
        />
        <FactRow title={t('licence.expiry')} value={expiry} />
      </RuledCard>
      <LicencePhoto photoUrl={licence.photoUrl} />
    </PlainPage>
  );
}
