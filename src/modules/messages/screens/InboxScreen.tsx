import { useTranslation } from 'react-i18next';
import { unreadNotices } from '@domain/queries/core';
import { latestNotices } from '@domain/queries/messages';
import { IconButton } from '@/components/Button/IconButton';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { RuledList } from '@/components/RuledList/RuledList';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useList, usePagedList } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { NoticeItem } from '../components/NoticeItem';
import { PermissionCallout } from '../components/PermissionCallout';

function ReadAllButton() {
  const { t } = useTranslation('messages');
  const format = useFormat();
  const unread = useList(unreadNotices(useMe().id));
  const { run, busy } = useAction('notices.readAll');
  async function readAll() {
    const outcome = await run({});
    if (!outcome.ok) {
      toast(format.refusal(outcome.refusal), 'error');
    }
  }
  return (
    !!unread.data?.length && (
      <IconButton
        on="tint"
        icon="checkmark-done"
        label={t('inbox.readAll')}
        disabled={busy}
        onPress={readAll}
      />
    )
  );
}

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation('messages');
  const me = useMe();
  const list = usePagedList(limit => latestNotices(me.id, limit), {
    keep: true,
  });
  const settings = {
    label: t('settings.title'),
    onPress: () => navigation.navigate('NoticeSettings'),
  };
  return (
    <PlainPage
      title={t('inbox.title')}
      bare
      actions={
        <>
          <ReadAllButton />
          <IconButton icon="settings-outline" {...settings} />
        </>
      }
    >
      <RuledList
        list={list}
        header={<PermissionCallout brief />}
        renderItem={({ item }) => <NoticeItem notice={item} />}
        empty={
          <StateMessage
            icon="notifications-outline"
            title={t('inbox.none')}
            text={t('inbox.noneHint')}
            action={{ ...settings, kind: 'outline', label: t('inbox.choose') }}
          />
        }
      />
    </PlainPage>
  );
}
