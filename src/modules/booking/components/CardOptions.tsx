import { useTranslation } from 'react-i18next';
import type { SavedCard } from '@domain/records/people';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { useCardWords } from '@/components/Cards/useCardWords';
import { Sheet } from '@/components/Sheet/Sheet';
import { Text } from '@/components/Text/Text';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';

type Props = { card: SavedCard; isDefault: boolean; onClose(): void };

export function CardOptions({ card, isDefault, onClose }: Props) {
  const { t } = useTranslation('booking');
  const { title, detail } = useCardWords()(card);
  const makeDefault = useAction('card.makeDefault');
  const remove = useAction('card.remove');

  async function send(action: typeof remove, done: string) {
    makeDefault.clear();
    remove.clear();
    if ((await action.run({ cardId: card.id })).ok) {
      toast(done);
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <RefusalCallout refusal={remove.refusal ?? makeDefault.refusal} />
          {!isDefault && (
            <Button
              label={t('cards.makeDefault')}
              busy={makeDefault.busy}
              onPress={() => send(makeDefault, t('cards.madeDefault'))}
            />
          )}
          <Button
            kind="danger"
            label={t('cards.remove')}
            busy={remove.busy}
            onPress={() => send(remove, t('cards.removed'))}
          />
        </>
      }
    >
      <Text colour="muted">{detail}</Text>
    </Sheet>
  );
}
