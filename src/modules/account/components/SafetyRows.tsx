import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@domain/records/people';
import { RefusalCallout } from '@/components/Callout/Callout';
import { RuledCard } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { useBlocking } from '@/hooks/useBlocking';
import { useMe } from '@/hooks/useMe';

/** Report, block and unblock. */
export function SafetyRows({
  profile: { id, displayName },
}: {
  profile: Profile;
}) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isBlocked = useMe().blockedIds.includes(id);
  const blocking = useBlocking();
  const [asking, setAsking] = useState(false);

  async function block() {
    if ((await blocking.run('block', id)).ok) {
      setAsking(false);
    }
  }

  return (
    <>
      {!asking && <RefusalCallout refusal={blocking.refusal} />}
      <RuledCard>
        <ListRow
          icon="flag-outline"
          tone="done"
          title={t('person.report')}
          onPress={() => navigation.navigate('Report', { kind: 'user', id })}
        />
        {isBlocked ? (
          <ListRow
            icon="ban-outline"
            tone="stopped"
            title={t('blocking.unblock')}
            detail={t('blocking.blocked')}
            onPress={() => blocking.run('unblock', id)}
          />
        ) : (
          <ListRow
            icon="ban-outline"
            tone="done"
            title={t('blocking.block')}
            onPress={() => setAsking(true)}
          />
        )}
      </RuledCard>
      {asking && (
        <ConfirmSheet
          title={t('blocking.ask', { name: displayName })}
          text={t('blocking.effect')}
          confirm={{
            kind: 'danger',
            label: t('blocking.confirm'),
            busy: blocking.busy,
            onPress: block,
          }}
          refusal={blocking.refusal}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
