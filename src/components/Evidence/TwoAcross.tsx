import { Children, type ReactNode } from 'react';
import { chunk } from 'es-toolkit';
import { Column, Row } from '../Layout/Layout';

/** Lays its children out in two equal columns. */
export function TwoAcross({ children }: { children: ReactNode }) {
  return (
    <Column gap={10}>
      {chunk(Children.toArray(children), 2).map(([left, right], index) => (
        <Row key={index} gap={10} align="stretch">
          <Column grow>{left}</Column>
          <Column grow>{right}</Column>
        </Row>
      ))}
    </Column>
  );
}
