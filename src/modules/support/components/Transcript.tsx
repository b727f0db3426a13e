import { useTranslation } from 'react-i18next';
import { latestMessages } from '@domain/queries/messages';
import type { Message } from '@domain/records/messages';
import type { Booking } from '@domain/records/trips';
import { Bubble } from '@/components/Bubble/Bubble';
import { Callout } from '@/components/Callout/Callout';
import { Column } from '@/components/Layout/Layout';
import { Loaded } from '@/components/Loaded/Loaded';
import { ShowMore } from '@/components/Loaded/ShowMore';
import { useFormat } from '@/hooks/useFormat';
import { usePerson } from '@/hooks/usePerson';
import { usePagedList } from '@/hooks/useRecords';

type QuotedProps = { message: Message; zone: string; isHost?: boolean };

export function QuotedMessage({ message, zone, isHost }: QuotedProps) {
  const { name } = usePerson(message.senderId);
  const time = useFormat().time(message.sentAt, zone, 'shortMoment');
  return (
    <Bubble
      text={message.text}
      footnote={`${name} · ${time}`}
      look={isHost ? 'own' : 'theirs'}
    />
  );
}

/** A trip's thread to read only, so that nothing is marked as seen. */
export function Transcript({ booking }: { booking: Booking }) {
  const { t } = useTranslation('support');
  const list = usePagedList(limit => latestMessages(booking.id, limit));
  return (
    <Loaded source={list}>
      {messages => (
        <Column gap={8}>
          <ShowMore list={list} />
          {messages.length === 0 && (
            <Callout tone="done" text={t('trip.noMessages')} />
          )}
          {[...messages].reverse().map(message => (
            <QuotedMessage
              key={message.id}
              message={message}
              zone={booking.timezone}
              isHost={message.senderId === booking.hostId}
            />
          ))}
        </Column>
      )}
    </Loaded>
  );
}
