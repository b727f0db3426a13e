import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedCard } from '@domain/records/people';
import { Badge } from '@/components/Badge/Badge';
import { RuledCard } from '@/components/Card/Card';
import { AddCard } from '@/components/Cards/AddCard';
import { useCardWords } from '@/components/Cards/useCardWords';
import { ListRow } from '@/components/ListRow/ListRow';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { Text } from '@/components/Text/Text';
import { toast } from '@/helpers/toast';
import { useMe } from '@/hooks/useMe';
import { CardOptions } from '../components/CardOptions';

export function CardsScreen() {
  const { t } = useTranslation('booking');
  const { cards } = useMe();
  const wordsFor = useCardWords();
  const [opened, setOpened] = useState<{
    card: SavedCard;
    isDefault: boolean;
  }>();
  return (
    <PlainPage
      title={t('cards.title')}
      footer={<AddCard onAdded={() => toast(t('cards.saved'))} />}
    >
      {cards.length === 0 ? (
        <StateMessage
          icon="card-outline"
          title={t('cards.none')}
          text={t('cards.noneHint')}
        />
      ) : (
        <>
          <RuledCard>
            {cards.map((card, index) => (
              <ListRow
                key={card.id}
                icon="card-outline"
                {...wordsFor(card)}
                tag={index === 0 && <Badge label={t('cards.default')} />}
                onPress={() => setOpened({ card, isDefault: index === 0 })}
              />
            ))}
          </RuledCard>
          <Text variant="meta" colour="muted">
            {t('cards.defaultHint')}
          </Text>
        </>
      )}
      {opened && (
        <CardOptions {...opened} onClose={() => setOpened(undefined)} />
      )}
    </PlainPage>
  );
}
