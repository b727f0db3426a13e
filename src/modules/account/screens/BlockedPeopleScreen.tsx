import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { ListRow } from '@/components/ListRow/ListRow';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { Avatar } from '@/components/Person/Avatar';
import { useBlocking } from '@/hooks/useBlocking';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useMe } from '@/hooks/useMe';
import { usePerson } from '@/hooks/usePerson';
import { sizes } from '@/theme/metrics';

type RowProps = { userId: string; onUnblock(): unknown };

function BlockedPerson({ userId, onUnblock }: RowProps) {
  const { t } = useTranslation('account');
  const { profile, name } = usePerson(userId);
  return (
    <ListRow
      leading={<Avatar person={profile} />}
      title={name}
      aside={
        <Button
          kind="outline"
          small
          label={t('blocking.unblock')}
          spokenLabel={t('blocking.unblockNamed', { name })}
          onPress={onUnblock}
        />
      }
    />
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation('account');
  const { blockedIds } = useMe();
  const { run, refusal } = useBlocking();
  const padding = {
    paddingHorizontal: sizes.gutter,
    paddingBottom: sizes.gutter + useBottomInset(),
  };
  return (
    <PlainPage
      bare
      title={t('blocking.title')}
      footer={refusal && <RefusalCallout refusal={refusal} />}
    >
      {blockedIds.length === 0 ? (
        <StateMessage
          icon="people-outline"
          title={t('blocking.empty')}
          text={t('blocking.emptyHint')}
        />
      ) : (
        <FlashList
          data={blockedIds}
          keyExtractor={userId => userId}
          contentContainerStyle={padding}
          renderItem={({ item }) => (
            <BlockedPerson
              userId={item}
              onUnblock={() => run('unblock', item)}
            />
          )}
        />
      )}
    </PlainPage>
  );
}
