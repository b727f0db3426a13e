import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { usePermission } from '../hooks/usePermission';

/** Whether the system lets notifications through. The brief form speaks only if not. */
export function PermissionCallout({ brief }: { brief?: boolean }) {
  const { t } = useTranslation('messages');
  const { permission, mend } = usePermission();
  if (!permission) {
    return null;
  }
  if (permission === 'granted') {
    return (
      !brief && (
        <Callout
          icon="checkmark-circle-outline"
          text={t('permission.granted')}
        />
      )
    );
  }
  const look = {
    tone: permission === 'denied' ? 'waiting' : 'brand',
    icon: 'notifications-off-outline',
    title: t(`permission.${permission}.title`),
  } as const;
  return brief ? (
    <Callout {...look} onPress={mend} />
  ) : (
    <Callout {...look} text={t(`permission.${permission}.text`)}>
      <Button
        small
        label={t(`permission.${permission}.mend`)}
        onPress={mend}
        style={styles.mend}
      />
    </Callout>
  );
}

const styles = StyleSheet.create({
  mend: { alignSelf: 'flex-start', marginTop: 8 },
});
