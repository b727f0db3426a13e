import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Column } from '@/components/Layout/Layout';
import { SplashPage } from '@/components/Page/SplashPage';
import type { Loadable } from '@/hooks/loadable';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme/theme';
import { Wordmark } from '../components/Wordmark';
import { useSignOut } from '../hooks/useSignOut';

/** Stands between the launch screen and the user's own document. */
export function OpeningScreen({
  refusal,
  retry,
}: Omit<Loadable<unknown>, 'data'>) {
  const { t } = useTranslation(['common', 'account']);
  const format = useFormat();
  const { brand: backgroundColor, onBrand } = usePalette();
  const signOut = useSignOut();
  if (!refusal) {
    return (
      <Column grow gap={28} justify="center" style={{ backgroundColor }}>
        <StatusBar barStyle="light-content" />
        <Wordmark />
        <ActivityIndicator aria-label={t('states.loading')} color={onBrand} />
      </Column>
    );
  }
  const isOffline = refusal.code === 'offline';
  return (
    <SplashPage
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'states.offline' : 'account:opening.failed')}
      text={isOffline ? t('states.offlineHint') : format.refusal(refusal)}
      footer={
        <>
          {!isOffline && (
            <Button kind="white" label={t('retry')} onPress={retry} />
          )}
          <Button
            kind="quietWhite"
            small
            label={t('account:signOut.action')}
            busy={signOut.busy}
            onPress={signOut.run}
          />
        </>
      }
    />
  );
}
