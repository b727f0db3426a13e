import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RuledCard } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { Text } from '@/components/Text/Text';
import { useBackend } from '@/providers/outside';
import { useSignOut } from '../hooks/useSignOut';

export function ProfileFoot() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const version = useBackend().settings.appVersion;
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RuledCard>
        <ListRow
          icon="log-out-outline"
          tone="done"
          title={t('signOut.action')}
          onPress={() => setAsking(true)}
        />
        <ListRow
          icon="trash-outline"
          tone="stopped"
          title={t('profile.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RuledCard>
      <Text variant="meta" colour="muted" centred>
        {t('profile.version', { version })}
      </Text>
      {asking && (
        <ConfirmSheet
          title={t('signOut.title')}
          text={t('signOut.text')}
          confirm={{
            label: t('signOut.action'),
            busy: signOut.busy,
            onPress: signOut.run,
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
