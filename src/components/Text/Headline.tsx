import type { ComponentProps } from 'react';
import { Text } from './Text';

/** The most characters that a narrow phone fits on a line of each size. */
const MOST = { display: 13, total: 15 };

type Props = Omit<ComponentProps<typeof Text>, 'variant' | 'children'> & {
  largest?: keyof typeof MOST;
  children: string;
};

/** An amount or a name, which cannot wrap: the longer it is, the smaller its type. */
export function Headline({ largest = 'display', ...text }: Props) {
  const variant = ([largest, 'total'] as const).find(
    size => text.children.length <= MOST[size],
  );
  return <Text variant={variant ?? 'section'} {...text} />;
}
