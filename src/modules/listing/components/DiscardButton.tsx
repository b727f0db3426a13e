import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/Sheet/ConfirmButton';

export function DiscardButton({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation(['listing', 'common']);
  return (
    <ConfirmButton
      opener={{ kind: 'quiet', small: true, label: t('discard.open') }}
      title={t('discard.title')}
      text={t('common:leave.body')}
      confirm={{
        kind: 'danger',
        label: t('discard.confirm'),
        onPress: onDiscard,
      }}
      dismissLabel={t('common:leave.stay')}
    />
  );
}
