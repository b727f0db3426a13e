import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { unreadNotices } from '@domain/queries/core';
import { IconButton } from '@/components/Button/IconButton';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import type { Dashboard } from '../hooks/useDashboard';

export function Greeting({ dashboard }: { dashboard: Dashboard | undefined }) {
  const { t } = useTranslation(['hosting', 'messages']);
  const navigation = useNavigation();
  const me = useMe();
  const unread = useList(unreadNotices(me.id));
  const { cars = [], active = [] } = dashboard ?? {};
  const summary = [
    cars.length > 0 && t('greeting.cars', { count: cars.length }),
    active.length > 0 && t('greeting.out', { count: active.length }),
  ].filter(Boolean);
  return (
    <Row>
      <Column gap={2} grow>
        <Text
          role="heading"
          variant="display"
          colour="onBrand"
          numberOfLines={2}
        >
          {t('greeting.hello', { name: me.displayName.split(' ')[0] })}
        </Text>
        <Text colour="onBrandMuted">
          {summary.join(' · ') || t('greeting.welcome')}
        </Text>
      </Column>
      <IconButton
        on="green"
        icon="notifications-outline"
        label={t('messages:inbox.title')}
        count={unread.data?.length}
        onPress={() => navigation.navigate('Inbox')}
      />
    </Row>
  );
}
