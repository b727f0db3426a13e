import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';

type Props<Item> = {
  items: Item[];
  first: number;
  children(shown: Item[]): ReactNode;
};

/** The first few of a bounded list, so that the sections below stay in reach. */
export function Folded<Item>({ items, first, children }: Props<Item>) {
  const { t } = useTranslation('hosting');
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? items : items.slice(0, first);
  const count = items.length - shown.length;
  return (
    <>
      {shown.length > 0 && children(shown)}
      {count > 0 && (
        <Button
          kind="outline"
          small
          label={t('showRest', { count })}
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
}
