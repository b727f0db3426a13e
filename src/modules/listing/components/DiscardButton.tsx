import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';

export function DiscardButton({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation(['listing', 'common']);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="quiet"
        small
        label={t('discard.open')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('discard.title')}
          text={t('common:leave.body')}
          confirm={{
            kind: 'danger',
            label: t('discard.confirm'),
            onPress: onDiscard,
          }}
          dismissLabel={t('common:leave.stay')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
