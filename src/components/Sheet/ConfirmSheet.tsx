import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@domain/refusal';
import { Button, type ButtonProps } from '../Button/Button';
import { RefusalCallout } from '../Callout/Callout';
import { Text } from '../Text/Text';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  text?: string;
  confirm: ButtonProps;
  dismissLabel?: string;
  refusal?: Refusal | null;
  onClose(): void;
  children?: ReactNode;
};

/** Asks before something that is hard to undo, and shows why if it is refused. */
export function ConfirmSheet({
  title,
  text,
  confirm,
  dismissLabel,
  refusal,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <RefusalCallout refusal={refusal} />
          <Button {...confirm} />
          <Button
            kind="quiet"
            small
            label={dismissLabel ?? t('notNow')}
            onPress={onClose}
          />
        </>
      }
    >
      {!!text && <Text colour="muted">{text}</Text>}
      {children}
    </Sheet>
  );
}
