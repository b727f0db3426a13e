import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout/Callout';
import { ListRow } from '@/components/ListRow/ListRow';
import { PlainPage } from '@/components/Page/PlainPage';
import { RowGroup } from '@/components/Section/RowGroup';
import { useMe } from '@/hooks/useMe';
import { AccountRows } from '../components/AccountRows';
import { LegalRow } from '../components/LegalRow';
import { ProfileFoot } from '../components/ProfileFoot';
import { ProfileHead } from '../components/ProfileHead';
import { RoleRows } from '../components/RoleRows';
import { SettingRows } from '../components/SettingRows';

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { suspended, isSupport } = useMe();
  return (
    <PlainPage title={t('common:tabs.profile')} root>
      <ProfileHead />
      {suspended && (
        <Callout
          tone="stopped"
          icon="alert-circle-outline"
          title={t('profile.suspendedTitle')}
          text={t('profile.suspended')}
          onPress={() => navigation.navigate('Help')}
        />
      )}
      {isSupport && !suspended && (
        <Callout
          icon="headset-outline"
          title={t('profile.desk')}
          onPress={() => navigation.navigate('Desk')}
        />
      )}
      <RoleRows />
      <AccountRows />
      <SettingRows />
      <RowGroup title={t('profile.helpAndSafety')}>
        <ListRow
          icon="help-buoy-outline"
          title={t('profile.help')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="ban-outline"
          title={t('blocking.title')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <LegalRow page="terms" />
        <LegalRow page="privacy" />
      </RowGroup>
      <ProfileFoot />
    </PlainPage>
  );
}
