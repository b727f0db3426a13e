import type { ReactNode } from 'react';
import { RuledCard } from '@/components/Card/Card';
import { Section } from '@/components/Section/Section';

type Props = { title: string; children: ReactNode };

export function RowGroup({ title, children }: Props) {
  return (
    <Section quiet title={title}>
      <RuledCard>{children}</RuledCard>
    </Section>
  );
}
