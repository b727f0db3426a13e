import type { ReactNode } from 'react';
import { RuledCard } from '../Card/Card';
import { Section } from './Section';

type Props = { title: string; children: ReactNode };

export function RowGroup({ title, children }: Props) {
  return (
    <Section quiet title={title}>
      <RuledCard>{children}</RuledCard>
    </Section>
  );
}
