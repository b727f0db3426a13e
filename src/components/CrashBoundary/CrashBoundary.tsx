import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/providers/outside';
import { Button } from '../Button/Button';
import { SplashPage } from '../Page/SplashPage';

function CrashedPage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <SplashPage
      icon="construct-outline"
      title={t('crash.title')}
      text={t('crash.body')}
      footer={
        <Button
          kind="white"
          label={t('crash.restart')}
          onPress={resetErrorBoundary}
        />
      }
    />
  );
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  const device = useDevice();
  return (
    <ErrorBoundary
      FallbackComponent={CrashedPage}
      onError={error => device.reportCrash(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
