import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Query } from '@domain/queries/query';
import type { Collection, Records } from '@domain/records';
import type { QueueName } from '@domain/support/queues';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { RuledList } from '@/components/RuledList/RuledList';
import { Text } from '@/components/Text/Text';
import { useLeave } from '@/hooks/useLeave';
import { useMe } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';

type Props<C extends Collection> = {
  /** Where its `title`, `about` and `none` are worded. */
  words: `queues.${QueueName}` | 'log' | 'offsets';
  queryOf(limit: number, agentId: string): Query<C>;
  row: ComponentType<{ item: Records[C] }>;
};

export function ListPage<C extends Collection>({
  words,
  queryOf,
  row: Item,
}: Props<C>) {
  const { t } = useTranslation('support');
  const me = useMe();
  const leave = useLeave();
  return (
    <PlainPage bare title={t(`${words}.title`)}>
      <RuledList
        list={usePagedList(limit => queryOf(limit, me.id))}
        header={
          <Text colour="muted" style={styles.about}>
            {t(`${words}.about`)}
          </Text>
        }
        renderItem={({ item }) => <Item item={item} />}
        empty={
          <StateMessage
            icon="checkmark-done-outline"
            title={t(`${words}.none`)}
            text={t(`${words}.about`)}
            action={{ kind: 'outline', label: t('desk.back'), onPress: leave }}
          />
        }
      />
    </PlainPage>
  );
}

const styles = StyleSheet.create({ about: { paddingVertical: 8 } });
