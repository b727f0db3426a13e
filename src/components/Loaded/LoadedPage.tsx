import type { ReactNode } from 'react';
import type { Loadable } from '@/hooks/loadable';
import { PlainPage } from '../Page/PlainPage';
import { Loaded } from './Loaded';

type Props<Data> = {
  title: string;
  source: Loadable<Data | null>;
  children(data: Data): ReactNode;
};

/** For a screen that draws its own page from its data: until then, a plain one. */
export function LoadedPage<Data>({ title, source, children }: Props<Data>) {
  const frame = (state: ReactNode) => (
    <PlainPage title={title}>{state}</PlainPage>
  );
  return (
    <Loaded source={source} frame={frame}>
      {children}
    </Loaded>
  );
}
