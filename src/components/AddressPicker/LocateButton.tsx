import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/geo';
import { useLocate } from '@/hooks/useLocate';
import { useDevice } from '@/providers/outside';
import { Button } from '../Button/Button';
import { Callout } from '../Callout/Callout';

/** Asks where the phone is, and leads to the settings if it will not say. */
export function LocateButton({ onLocated }: { onLocated(here: Point): void }) {
  const { t } = useTranslation('search');
  const device = useDevice();
  const { locate, busy, problem } = useLocate();
  return (
    <>
      <Button
        kind="outline"
        small
        icon="navigate-outline"
        label={t('place.useLocation')}
        busy={busy}
        onPress={() => locate().then(here => here && onLocated(here))}
      />
      {problem && (
        <Callout
          tone="waiting"
          title={t(`location.${problem}`)}
          text={t('place.settings')}
          onPress={device.openSystemSettings}
        />
      )}
    </>
  );
}
