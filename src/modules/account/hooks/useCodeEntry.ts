import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { codeAfterTyping, codeRules } from '@domain/signIn';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useTask } from '@/hooks/useTask';
import type { Routes } from '@/navigation/routes';
import { useBackend } from '@/providers/outside';
import { startSession } from '@/services/session.service';
import { useAppDispatch } from '@/store/hooks';
import { perform } from '@/store/outside';

export function useCodeEntry({ email, proof }: Routes['Code']) {
  const { t } = useTranslation('account');
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const { locale } = useFormat();
  const [code, setCode] = useState('');
  const [resends, setResends] = useState(0);
  // One id for the screen: a code that was spent on a lost reply still signs in.
  const [requestId] = useState(() => uuid());
  const sending = useAction('signIn.sendCode');
  const entering = useTask(async (whole: string) => {
    sending.clear();
    const input = { email, code: whole, proof, locale };
    const { token } = await dispatch(
      perform('signIn.withCode', input, requestId),
    );
    await startSession(backend, token);
  });

  function type(text: string) {
    const next = entering.busy ? code : codeAfterTyping(code, text);
    setCode(next);
    if (next !== code) {
      entering.clear();
      if (next.length === codeRules.digits) {
        void entering.run(next);
      }
    }
  }

  async function resend() {
    entering.clear();
    if ((await sending.run({ email, locale })).ok) {
      setCode('');
      setResends(count => count + 1);
      toast(t('code.resent'));
    }
  }
  return { code, type, entering, sending, resend, resends };
}
