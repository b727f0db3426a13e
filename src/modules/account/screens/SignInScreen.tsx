import Joi from 'joi';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import { emailField } from '@domain/schemas/fields';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { FormTextField } from '@/components/Field/TextField';
import { Column, Row } from '@/components/Layout/Layout';
import { GreenPage } from '@/components/Page/GreenPage';
import { Text } from '@/components/Text/Text';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useJoiForm } from '@/hooks/useJoiForm';
import type { ScreenProps } from '@/navigation/routes';
import { themedStyles } from '@/theme/theme';
import { PlatformButton } from '../components/PlatformButton';
import { Wordmark } from '../components/Wordmark';
import { usePlatformSignIn } from '../hooks/usePlatformSignIn';

const CONTENT_HEIGHT = 660;

const schema = Joi.object({ email: emailField });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { locale } = useFormat();
  const platform = usePlatformSignIn();
  const form = useJoiForm<{ email: string }>(schema, { email: '' });
  const sending = useAction('signIn.sendCode');
  const send = form.handleSubmit(async ({ email }) => {
    platform.clear();
    if ((await sending.run({ email, locale })).ok) {
      navigation.navigate('Code', { email, proof: null });
    }
  });

  const spareHeight = useWindowDimensions().height - CONTENT_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => listener.remove();
  }, []);

  return (
    <GreenPage
      hero={
        <Column
          gap={4}
          style={{ paddingVertical: Math.max(spareHeight / 4, 0) }}
        >
          <Wordmark />
          <Text colour="onBrandMuted" centred>
            {t('signIn.tagline')}
          </Text>
        </Column>
      }
      scrollRef={scrollRef}
    >
      <Column gap={4}>
        <Text role="heading" variant="title">
          {t('signIn.title')}
        </Text>
        <Text colour="muted">{t('signIn.text')}</Text>
      </Column>
      <PlatformButton
        provider={platform.provider}
        busy={platform.busy}
        disabled={sending.busy}
        onPress={platform.run}
      />
      <RefusalCallout refusal={platform.refusal} />
      <Row gap={12}>
        <View style={styles.rule} />
        <Text colour="muted">{t('signIn.or')}</Text>
        <View style={styles.rule} />
      </Row>
      <Column>
        <FormTextField
          control={form.control}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailExample')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => send()}
        />
        <RefusalCallout refusal={sending.refusal} />
        <Button
          label={t('signIn.send')}
          busy={sending.busy}
          disabled={platform.busy}
          onPress={send}
        />
      </Column>
    </GreenPage>
  );
}

const useStyles = themedStyles(palette => ({
  rule: { flex: 1, height: 1, backgroundColor: palette.line },
}));
