import { useTranslation } from 'react-i18next';
import { latestMessages } from '@domain/queries/messages';
import type { Message } from '@domain/records/messages';
import type { Booking } from '@domain/records/trips';
import { otherParty, sideOf } from '@domain/threads';
import { Loaded } from '@/components/Loaded/Loaded';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { OfflineBanner, PageBody, PageShell } from '@/components/Page/parts';
import { useMe } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { MessageList } from '../components/MessageList';
import { ThreadFooter } from '../components/ThreadFooter';
import { ThreadHeader } from '../components/ThreadHeader';
import { useMarkRead } from '../hooks/useMarkRead';
import { useOutbox } from '../hooks/useOutbox';

const none: Message[] = [];

function Conversation({ booking }: { booking: Booking }) {
  const side = sideOf(booking, useMe().id);
  const other = otherParty(side);
  const list = usePagedList(limit => latestMessages(booking.id, limit), {
    first: 30,
    keep: true,
  });
  const outbox = useOutbox(booking.id, list.data ?? none);
  useMarkRead(booking.id, side, list.data?.[0]?.sentAt ?? 0);
  // What was written stays in sight even when the history cannot be loaded.
  const data =
    list.data ?? (list.refusal && outbox.unsent.length > 0 ? none : undefined);
  return (
    <PageShell
      footer={
        <ThreadFooter
          booking={booking}
          otherId={booking[`${other}Id`]}
          onSend={outbox.send}
        />
      }
    >
      <ThreadHeader booking={booking} other={other} />
      <OfflineBanner />
      <PageBody bare>
        <Loaded source={{ ...list, data }}>
          {messages => (
            <MessageList
              messages={messages}
              outbox={outbox}
              zone={booking.timezone}
              loadEarlier={list.loadMore}
            />
          )}
        </Loaded>
      </PageBody>
    </PageShell>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const trip = useTrip(route.params.bookingId);
  return (
    <LoadedPage title={t('tabs.messages')} source={trip}>
      {booking => <Conversation key={booking.id} booking={booking} />}
    </LoadedPage>
  );
}
