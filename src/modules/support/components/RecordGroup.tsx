import type { ComponentType } from 'react';
import type { Query } from '@domain/queries/query';
import type { Collection, Records } from '@domain/records';
import { RuledCard } from '@/components/Card/Card';
import { Loaded } from '@/components/Loaded/Loaded';
import { ShowMore } from '@/components/Loaded/ShowMore';
import { Section } from '@/components/Section/Section';
import { useMe } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';

type Props<C extends Collection> = {
  title: string;
  of: string;
  queryOf(id: string, limit: number, agentId: string): Query<C>;
  row: ComponentType<{ item: Records[C] }>;
};

/** A few rows of a query under a label, or nothing when it has none. */
export function RecordGroup<C extends Collection>({
  title,
  of,
  queryOf,
  row: Item,
}: Props<C>) {
  const me = useMe();
  const list = usePagedList(
    limit => ({ ...queryOf(of, limit, me.id), limit }),
    {
      first: 5,
    },
  );
  return (
    list.data?.length !== 0 && (
      <Section quiet title={title}>
        <Loaded source={list}>
          {items => (
            <RuledCard>
              {items.map(item => (
                <Item key={item.id} item={item} />
              ))}
            </RuledCard>
          )}
        </Loaded>
        <ShowMore list={list} />
      </Section>
    )
  );
}
