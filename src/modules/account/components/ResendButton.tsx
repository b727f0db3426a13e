import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeRules } from '@domain/signIn';
import { SECOND } from '@domain/time';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { useNow } from '@/hooks/useNow';

/** Counts down from when it is mounted. */
export function ResendButton(button: Pick<ButtonProps, 'busy' | 'onPress'>) {
  const { t } = useTranslation('account');
  const now = useNow(SECOND);
  const [readyAt] = useState(now + codeRules.resendAfter);
  const seconds = Math.round((readyAt - now) / SECOND);
  return (
    <Button
      kind="quiet"
      small
      disabled={seconds > 0}
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      {...button}
    />
  );
}
