import { useTranslation } from 'react-i18next';
import { MOST_COUNTED, type QueueName } from '@domain/support/queues';
import { monthOf } from '@domain/zones';
import { Badge } from '@/components/Badge/Badge';
import type { IconName } from '@/components/Icon/Icon';
import { ListRow } from '@/components/ListRow/ListRow';
import { Loaded } from '@/components/Loaded/Loaded';
import { PlainPage } from '@/components/Page/PlainPage';
import { RowGroup } from '@/components/Section/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { LookUp } from '../components/LookUp';
import { useQueueCounts } from '../hooks/useQueueCounts';

const groups = {
  waiting: [
    ['tripCases', 'key-outline'],
    ['licences', 'id-card-outline'],
    ['claims', 'construct-outline'],
    ['questions', 'chatbubble-ellipses-outline'],
    ['reports', 'flag-outline'],
  ],
  stuck: [
    ['jobs', 'sync-outline'],
    ['payouts', 'wallet-outline'],
    ['declinedClaims', 'card-outline'],
  ],
} satisfies Record<string, [QueueName, IconName][]>;

function OffsetRow({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('support');
  const { number } = useFormat();
  const { data } = useRecord('offsetMonths', monthOf(useNow(), 'UTC'));
  const kg = number((data?.grams ?? 0) / 1000);
  return (
    <ListRow
      icon="leaf-outline"
      title={t('offsets.title')}
      detail={data === undefined ? '…' : t('offsets.thisMonth', { kg })}
      onPress={onPress}
    />
  );
}

export function DeskScreen({ navigation }: ScreenProps<'Desk'>) {
  const { t } = useTranslation('support');
  return (
    <PlainPage title={t('desk.title')}>
      <Loaded source={useQueueCounts()}>
        {counts => (
          <>
            <LookUp />
            {(['waiting', 'stuck'] as const).map(group => (
              <RowGroup key={group} title={t(`desk.${group}`)}>
                {groups[group].map(([queue, icon]) => {
                  const count = counts[queue];
                  const tone = group === 'stuck' ? 'stopped' : 'waiting';
                  return (
                    <ListRow
                      key={queue}
                      icon={icon}
                      title={t(`queues.${queue}.title`)}
                      aside={
                        <Badge
                          tone={count > 0 ? tone : 'done'}
                          label={`${count}${count < MOST_COUNTED ? '' : '+'}`}
                        />
                      }
                      onPress={() =>
                        navigation.navigate('DeskQueue', { queue })
                      }
                    />
                  );
                })}
              </RowGroup>
            ))}
            <RowGroup title={t('desk.records')}>
              <OffsetRow onPress={() => navigation.navigate('DeskOffsets')} />
              <ListRow
                icon="reader-outline"
                title={t('log.title')}
                onPress={() => navigation.navigate('DeskLog')}
              />
            </RowGroup>
          </>
        )}
      </Loaded>
    </PlainPage>
  );
}
