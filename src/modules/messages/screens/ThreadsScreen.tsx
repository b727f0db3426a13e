import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { threadsOf } from '@domain/queries/messages';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { RuledList } from '@/components/RuledList/RuledList';
import { useMe, useRole } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';
import { ThreadRow } from '../components/ThreadRow';

const FIRST_PAGE = 15;

export function ThreadsScreen() {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const [role] = useRole();
  const list = usePagedList(limit => threadsOf(me.id, limit), {
    first: FIRST_PAGE,
    keep: true,
  });
  const screen = role === 'renter' ? 'Home' : 'Hosting';
  return (
    <PlainPage title={t('common:tabs.messages')} root bare>
      <RuledList
        list={list}
        renderItem={({ item, index }) => (
          <ThreadRow thread={item} keep={index < FIRST_PAGE} />
        )}
        empty={
          <StateMessage
            icon="chatbubbles-outline"
            title={t('threads.none')}
            text={t(`threads.noneHint.${role}`)}
            action={{
              label: t(`threads.wayOn.${role}`),
              onPress: () => navigation.navigate('Tabs', { screen }),
            }}
          />
        }
      />
    </PlainPage>
  );
}
