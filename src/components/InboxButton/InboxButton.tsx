import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { unreadNotices } from '@domain/queries/core';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { IconButton } from '../Button/IconButton';

export function InboxButton() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const unread = useList(unreadNotices(useMe().id));
  return (
    <IconButton
      on="green"
      icon="notifications-outline"
      label={t('inbox.title')}
      count={unread.data?.length}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
