import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/Button/Button';
import { SplashPage } from '@/components/Page/SplashPage';
import { useOperatorPages } from '../hooks/useOperatorPages';

const store = Platform.OS === 'android' ? 'playStoreUrl' : 'appStoreUrl';

export function OutdatedScreen() {
  const { t } = useTranslation('account');
  const openPage = useOperatorPages();
  return (
    <SplashPage
      icon="arrow-up-circle-outline"
      title={t('update.title')}
      text={t('update.text')}
      footer={
        <Button
          kind="white"
          label={t('update.action')}
          onPress={() => openPage(store)}
        />
      }
    />
  );
}
