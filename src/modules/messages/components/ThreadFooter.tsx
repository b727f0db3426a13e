import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { mutedUntil, whySilenced } from '@domain/threads';
import { SECOND } from '@domain/time';
import { Callout } from '@/components/Callout/Callout';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { usePerson } from '@/hooks/usePerson';
import { useMessageCount } from '../hooks/useMessageCount';
import { Composer } from './Composer';

type Props = { booking: Booking; otherId: string; onSend(text: string): void };

/** The composer, or why nothing can be sent. */
export function ThreadFooter({ booking, otherId, onSend }: Props) {
  const { t } = useTranslation('messages');
  const format = useFormat();
  const navigation = useNavigation();
  const me = useMe();
  const wait = mutedUntil(useMessageCount()) - useNow(5 * SECOND);
  const { profile, name } = usePerson(otherId, { keep: true });
  const why = whySilenced(booking, me, {
    id: otherId,
    deleted: !!profile?.deleted,
  });
  switch (why) {
    case 'deleted':
      return (
        <Callout
          tone="done"
          icon="person-remove-outline"
          text={t('thread.deleted')}
        />
      );
    case 'suspended':
      return (
        <Callout
          tone="stopped"
          text={t('thread.suspended')}
          onPress={() => navigation.navigate('Help')}
        />
      );
    case 'blocked':
      return (
        <Callout
          tone="done"
          icon="ban-outline"
          title={t('thread.blocked', { name })}
          text={t('thread.blockedHint')}
          onPress={() => navigation.navigate('Person', { userId: otherId })}
        />
      );
    default:
      return (
        <>
          {wait > 0 && (
            <Callout
              tone="waiting"
              icon="hourglass-outline"
              text={t('thread.muted', {
                wait: format.duration(wait),
              })}
            />
          )}
          <Composer bookingId={booking.id} paused={wait > 0} onSend={onSend} />
        </>
      );
  }
}
