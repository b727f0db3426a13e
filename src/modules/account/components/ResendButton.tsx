import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { codeRules } from '@domain/signIn';
import { SECOND } from '@domain/time';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { Text } from '@/components/Text/Text';
import { useNow } from '@/hooks/useNow';

/** Counts down from when it is mounted. */
export function ResendButton(button: Pick<ButtonProps, 'busy' | 'onPress'>) {
  const { t } = useTranslation('account');
  const now = useNow(SECOND);
  const [readyAt] = useState(now + codeRules.resendAfter);
  const seconds = Math.round((readyAt - now) / SECOND);
  return seconds > 0 ? (
    <Text variant="row" colour="muted" centred style={styles.wait}>
      {t('code.resendIn', { seconds })}
    </Text>
  ) : (
    <Button kind="quiet" small label={t('code.resend')} {...button} />
  );
}

const styles = StyleSheet.create({ wait: { paddingVertical: 12 } });
