import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { IconButton } from '@/components/Button/IconButton';
import { RefusalCallout } from '@/components/Callout/Callout';
import { TextField } from '@/components/Field/TextField';
import { Column } from '@/components/Layout/Layout';
import { useAction } from '@/hooks/useAction';

export function LookUp() {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const { run, busy, refusal } = useAction('desk.lookUp');
  const isEmpty = text.trim() === '';

  async function find() {
    const outcome = isEmpty ? null : await run({ text });
    if (!outcome?.ok) {
      return;
    }
    const { kind, id } = outcome.result;
    if (kind === 'trip') {
      navigation.navigate('DeskTrip', { bookingId: id });
    } else {
      navigation.navigate('DeskUser', { userId: id });
    }
  }

  return (
    <Column gap={8}>
      <TextField
        label={t('desk.lookUp')}
        placeholder={t('desk.lookUpHint')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={find}
        maxLength={limits.note}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        aside={
          <IconButton
            icon="search"
            colour="brandText"
            label={t('desk.find')}
            disabled={busy || isEmpty}
            onPress={find}
          />
        }
      />
      <RefusalCallout refusal={refusal} />
    </Column>
  );
}
