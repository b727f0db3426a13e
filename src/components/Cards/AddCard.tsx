import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../Button/Button';
import { RefusalCallout } from '../Callout/Callout';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { CardFields } from './CardFields';
import { useCardForm } from './useCardForm';

type Props = Pick<ButtonProps, 'kind' | 'small'> & {
  onAdded(cardId: string): void;
};

/** A button that opens the payment sheet. Closing it by mistake loses nothing. */
export function AddCard({ onAdded, ...button }: Props) {
  const { t } = useTranslation('booking');
  const [open, setOpen] = useState(false);
  const { form, save, busy, refusal } = useCardForm(cardId => {
    setOpen(false);
    onAdded(cardId);
  });
  return (
    <>
      <Button
        {...button}
        icon="add"
        label={t('cards.add')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('cards.add')}
          onClose={() => setOpen(false)}
          footer={
            <>
              <RefusalCallout refusal={refusal} />
              <Button label={t('cards.save')} busy={busy} onPress={save} />
            </>
          }
        >
          <CardFields form={form} />
          <Row>
            <Icon name="lock-closed-outline" size={16} colour="muted" />
            <Text variant="meta" colour="muted">
              {t('cards.privacy')}
            </Text>
          </Row>
        </Sheet>
      )}
    </>
  );
}
