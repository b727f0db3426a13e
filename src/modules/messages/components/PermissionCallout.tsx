import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { usePermission } from '../hooks/usePermission';

/** Says when the system holds notifications back, and offers to mend it. */
export function PermissionCallout({
  evenIfGranted,
}: {
  evenIfGranted?: boolean;
}) {
  const { t } = useTranslation('messages');
  const { permission, mend } = usePermission();
  if (permission === 'granted') {
    return (
      evenIfGranted && (
        <Callout
          icon="checkmark-circle-outline"
          text={t('permission.granted')}
        />
      )
    );
  }
  return (
    permission && (
      <Callout
        tone={permission === 'denied' ? 'waiting' : 'brand'}
        icon="notifications-off-outline"
        title={t(`permission.${permission}.title`)}
        text={t(`permission.${permission}.text`)}
      >
        <Button
          small
          label={t(`permission.${permission}.mend`)}
          onPress={mend}
          style={styles.mend}
        />
      </Callout>
    )
  );
}

const styles = StyleSheet.create({
  mend: { alignSelf: 'flex-start', marginTop: 8 },
});
