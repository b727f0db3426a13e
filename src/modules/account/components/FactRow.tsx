import { ListRow, type ListRowProps } from '@/components/ListRow/ListRow';
import { Text } from '@/components/Text/Text';

/** A row with its present value at the right. */
export function FactRow({ value, ...row }: ListRowProps & { value: string }) {
  return <ListRow {...row} tag={<Text colour="muted">{value}</Text>} />;
}
