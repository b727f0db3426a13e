import { useTranslation } from 'react-i18next';
import { codeRules } from '@domain/signIn';
import { MINUTE } from '@domain/time';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Column } from '@/components/Layout/Layout';
import { GreenPage } from '@/components/Page/GreenPage';
import { Text } from '@/components/Text/Text';
import type { ScreenProps } from '@/navigation/routes';
import { CodeBoxes } from '../components/CodeBoxes';
import { ResendButton } from '../components/ResendButton';
import { useCodeEntry } from '../hooks/useCodeEntry';

export function CodeScreen({ route: { params } }: ScreenProps<'Code'>) {
  const { t } = useTranslation('account');
  const { code, type, entering, sending, resend, resends } =
    useCodeEntry(params);
  return (
    <GreenPage
      title={t('code.title')}
      footer={
        <Button
          label={t('code.submit')}
          busy={entering.busy}
          disabled={code.length < codeRules.digits}
          onPress={() => entering.run(code)}
        />
      }
    >
      <Column gap={2}>
        <Text colour="muted" centred>
          {t(params.proof ? 'code.prove' : 'code.sent')}
        </Text>
        <Text variant="heading" centred>
          {params.email}
        </Text>
      </Column>
      <CodeBoxes
        code={code}
        wrong={entering.refusal?.code === 'codeWrong'}
        onType={type}
      />
      <RefusalCallout refusal={entering.refusal ?? sending.refusal} />
      <Column gap={4}>
        <Text variant="meta" colour="muted" centred>
          {t('code.hint', { minutes: codeRules.lasts / MINUTE })}
        </Text>
        <ResendButton key={resends} busy={sending.busy} onPress={resend} />
      </Column>
    </GreenPage>
  );
}
