import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { useAnswer } from '@/hooks/useAnswer';
import { Callout } from '../Callout/Callout';
import { RuledCard } from '../Card/Card';
import { Picture } from '../Photo/Photo';
import { Section } from '../Section/Section';
import { Text } from '../Text/Text';
import { MarkEntry } from './MarkEntry';
import type { ShotFrame } from './shots';

/** The photo may come from another trip, so the server hands it over by name. */
function MarkPhoto({
  bookingId,
  markId,
  size = 'small',
  ...frame
}: ShotFrame & { bookingId: string; markId: string }) {
  const { data } = useAnswer('damage.photo', { bookingId, markId, size });
  const uri = data ? `data:image/jpeg;base64,${data.jpegBase64}` : null;
  return <Picture uri={uri} {...frame} />;
}

/** What the host had marked on the car before this trip's check-in, if anything. */
export function KnownDamage({ booking }: { booking: Booking }) {
  const { t } = useTranslation('claims');
  const bookingId = booking.id;
  const { data, refusal, retry } = useAnswer(
    'damage.ofTrip',
    { bookingId },
    { keep: true },
  );
  if (!data && refusal && refusal.code !== 'offline') {
    return <Callout tone="waiting" text={t('damage.failed')} onPress={retry} />;
  }
  return data?.length ? (
    <Section title={t('damage.known')} icon="shield-checkmark-outline">
      <Text colour="muted">{t('damage.knownHint')}</Text>
      <RuledCard>
        {data.map(mark => (
          <MarkEntry
            key={mark.id}
            mark={mark}
            zone={booking.timezone}
            renderPhoto={frame => (
              <MarkPhoto bookingId={bookingId} markId={mark.id} {...frame} />
            )}
          />
        ))}
      </RuledCard>
    </Section>
  ) : null;
}
