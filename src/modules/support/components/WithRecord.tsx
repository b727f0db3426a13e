import type { ReactNode } from 'react';
import type { Collection, Records } from '@domain/records';
import { Loaded } from '@/components/Loaded/Loaded';
import { useRecord } from '@/hooks/useRecords';

type Props<C extends Collection> = {
  from: C;
  id: string;
  children(record: Records[C]): ReactNode;
};

/** A part of a page that needs one more document. */
export function WithRecord<C extends Collection>({
  from,
  id,
  children,
}: Props<C>) {
  return <Loaded source={useRecord(from, id)}>{children}</Loaded>;
}
