import type { ComponentProps } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { Headline } from '../Text/Headline';

type Props = Omit<ComponentProps<typeof Headline>, 'children'> & {
  amount: number;
  currency: string;
};

/** The sum that a page or a card is about, in heavy green. */
export function Figure({ amount, currency, ...text }: Props) {
  return (
    <Headline colour="brandText" {...text}>
      {useFormat().money(amount, currency)}
    </Headline>
  );
}
