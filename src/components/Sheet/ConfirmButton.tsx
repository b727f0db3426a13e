import { useState, type ComponentProps } from 'react';
import { Button, type ButtonProps } from '../Button/Button';
import { ConfirmSheet } from './ConfirmSheet';

type Props = Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'> & {
  opener: Omit<ButtonProps, 'onPress'>;
};

/** A button that asks first. Its sheet goes with it, once the deed is done. */
export function ConfirmButton({ opener, ...sheet }: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button {...opener} onPress={() => setAsking(true)} />
      {isAsking && <ConfirmSheet {...sheet} onClose={() => setAsking(false)} />}
    </>
  );
}
