import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/useMe';
import { ChoiceCard } from '../Card/ChoiceCard';
import { Column } from '../Layout/Layout';
import { AddCard } from './AddCard';
import { useCardWords } from './useCardWords';

type Props = { cardId: string | null; onChange(cardId: string): void };

/** The user's saved cards to choose from. A card that is added becomes the choice. */
export function CardChoice({ cardId, onChange }: Props) {
  const { t } = useTranslation('booking');
  const { cards } = useMe();
  const wordsFor = useCardWords();
  return (
    <Column gap={10}>
      {cards.length > 0 && (
        <Column gap={10} role="radiogroup" aria-label={t('cards.payWith')}>
          {cards.map(card => (
            <ChoiceCard
              key={card.id}
              icon="card-outline"
              {...wordsFor(card)}
              chosen={card.id === cardId}
              onPress={() => onChange(card.id)}
            />
          ))}
        </Column>
      )}
      <AddCard kind="outline" small onAdded={onChange} />
    </Column>
  );
}
