import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@domain/refusal';
import { RuledCard } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';

/** Each reason why the account must stay for now, with the way to it. */
export function Blockers({ blockers }: { blockers: Refusal[] }) {
  const { t } = useTranslation('erasure');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Section title={t('blocked.title')}>
      <Text colour="muted">{t('blocked.text')}</Text>
      <RuledCard>
        {blockers.map(blocker => {
          const { bookingId, currency } = blocker.facts ?? {};
          return (
            <ListRow
              key={bookingId ?? currency}
              tone="waiting"
              icon={bookingId ? 'car-outline' : 'wallet-outline'}
              title={format.refusal(blocker)}
              detail={t(bookingId ? 'blocked.openTrip' : 'blocked.openPayouts')}
              onPress={() =>
                bookingId
                  ? navigation.navigate('Trip', { bookingId: `${bookingId}` })
                  : navigation.navigate('Payouts')
              }
            />
          );
        })}
      </RuledCard>
    </Section>
  );
}
