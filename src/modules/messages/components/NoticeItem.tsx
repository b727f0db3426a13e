import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { noticeRows, wordNotice } from '@domain/notices';
import type { NoticeRow } from '@domain/notices/row';
import type { Notice } from '@domain/records/messages';
import { Age } from '@/components/Age/Age';
import { IconCircle, type IconName } from '@/components/Icon/Icon';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useBackend } from '@/providers/outside';
import { markNoticesRead } from '@/services/notices.service';
import { radius } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';
import { NewsRow } from './NewsRow';

const looks: Record<NoticeRow['topic'], { name: IconName; tone: Tone }> = {
  trip: { name: 'car-sport-outline', tone: 'brand' },
  problem: { name: 'alert-circle-outline', tone: 'stopped' },
  money: { name: 'wallet-outline', tone: 'good' },
  message: { name: 'chatbubble-outline', tone: 'underWay' },
  review: { name: 'star-outline', tone: 'waiting' },
  account: { name: 'person-outline', tone: 'done' },
};

export function NoticeItem({ notice }: { notice: Notice }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const backend = useBackend();
  const linkTo = useLinkTo();
  const { title, body } = wordNotice(notice, useFormat().locale);
  function open() {
    void markNoticesRead(backend, [notice]);
    linkTo(`/${notice.path}`);
  }
  return (
    <NewsRow
      picture={<IconCircle {...looks[noticeRows[notice.kind].topic]} />}
      summary={
        <Text colour={notice.read ? 'muted' : 'text'} grow>
          {body}
        </Text>
      }
      unread={
        !notice.read && {
          label: t('inbox.unread'),
          mark: <View style={styles.dot} />,
        }
      }
      onPress={open}
    >
      <Row align="baseline">
        <Text variant={notice.read ? 'body' : 'row'} grow>
          {title}
        </Text>
        <Age at={notice.createdAt} />
      </Row>
    </NewsRow>
  );
}

const useStyles = themedStyles(palette => ({
  dot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: radius.round,
    backgroundColor: palette.brandText,
  },
}));
