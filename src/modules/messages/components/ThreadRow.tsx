import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Thread } from '@domain/records/messages';
import { otherParty, sideOf } from '@domain/threads';
import { Age } from '@/components/Age/Age';
import { CountBadge, shortCount } from '@/components/Badge/CountBadge';
import { Row } from '@/components/Layout/Layout';
import { Avatar } from '@/components/Person/Avatar';
import { PublicPhoto } from '@/components/Photo/Photo';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { usePerson } from '@/hooks/usePerson';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { NewsRow } from './NewsRow';
import { useUnsent } from '../hooks/useOutbox';

function LastWords({ thread, unread }: { thread: Thread; unread: boolean }) {
  const { t } = useTranslation('messages');
  const me = useMe();
  const unsent = useUnsent(thread.id)[0].find(({ accepted }) => !accepted);
  if (unsent) {
    return (
      <Text colour="danger" numberOfLines={1} grow>
        {t('threads.unsent', { text: unsent.text })}
      </Text>
    );
  }
  const { last } = thread;
  return (
    <Text
      variant={unread ? 'row' : 'body'}
      colour={unread ? 'text' : 'muted'}
      numberOfLines={1}
      grow
    >
      {last?.senderId === me.id
        ? t('threads.own', { text: last.text })
        : last?.text ?? t('threads.silent')}
    </Text>
  );
}

type Props = {
  thread: Thread;
  /** Keeps the person's name for offline use. */ keep: boolean;
};

export function ThreadRow({ thread, keep }: Props) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const side = sideOf(thread, useMe().id);
  const { profile, name } = usePerson(thread[`${otherParty(side)}Id`], {
    keep,
  });
  const count = thread[side].unread.length;
  return (
    <NewsRow
      picture={
        <View style={styles.picture}>
          <PublicPhoto photoUrl={thread.photoUrl} style={styles.car} />
          <View style={styles.person}>
            <Avatar person={profile} size={28} />
          </View>
        </View>
      }
      summary={<LastWords thread={thread} unread={count > 0} />}
      unread={
        count > 0 && {
          label: t('unread', { count, shown: shortCount(count) }),
          mark: <CountBadge count={count} />,
        }
      }
      onPress={() => navigation.navigate('Thread', { bookingId: thread.id })}
    >
      <Row>
        <Text variant="heading" numberOfLines={1} grow>
          {name}
        </Text>
        {thread.last && <Age at={thread.last.sentAt} />}
      </Row>
      <Text variant="meta" colour="muted" numberOfLines={1}>
        {thread.carName} ·{' '}
        {format.time(thread.start, thread.timezone, 'shortDate')}
      </Text>
    </NewsRow>
  );
}

const useStyles = themedStyles(palette => ({
  picture: { marginRight: 4 },
  car: { width: 64, height: 54, borderRadius: radius.field },
  person: {
    position: 'absolute',
    right: -8,
    bottom: -8,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
}));
