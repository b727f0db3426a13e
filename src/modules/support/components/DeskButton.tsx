import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeskActionName } from '@domain/api/support';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { ReasonSheet, type DeskStep, type Wording } from './ReasonSheet';

type Props<Name extends DeskActionName> = DeskStep<Name> &
  Pick<ButtonProps, 'kind' | 'small' | 'grow'> & {
    /** Whom it is about, where the page shows several people. */
    name?: string;
  };

/** Every action of the desk: a button, and then its reason. */
export function DeskButton<Name extends DeskActionName>({
  kind = 'outline',
  small,
  grow,
  name,
  ...step
}: Props<Name>) {
  const { t } = useTranslation('support');
  const wording: Wording = step.wording ?? step.action;
  // Live data may turn the button into its opposite while its sheet is open.
  const [opened, setOpened] = useState<string | null>(null);
  return (
    <>
      <Button
        kind={kind}
        small={small}
        grow={grow}
        label={t(`actions.${wording}.open`, { name })}
        onPress={() => setOpened(wording)}
      />
      {opened === wording && (
        <ReasonSheet
          {...step}
          wording={wording}
          isGrave={kind === 'danger'}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
