import { useTranslation } from 'react-i18next';
import { expiryLabel, hasExpired } from '@domain/cards';
import type { SavedCard } from '@domain/records/people';
import { useNow } from '@/hooks/useNow';

/** How a saved card is named in a row. */
export function useCardWords() {
  const { t } = useTranslation('booking');
  const now = useNow();
  return (card: SavedCard) => ({
    title: t('cards.name', { brand: card.brand, last4: card.last4 }),
    detail: t(hasExpired(card, now) ? 'cards.expired' : 'cards.expires', {
      date: expiryLabel(card),
    }),
  });
}
