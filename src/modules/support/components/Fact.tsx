import { Column } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';

/** A value under its name, which can be selected and copied. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Column gap={0}>
      <Text variant="meta" colour="muted">
        {label}
      </Text>
      <Text selectable variant="row">
        {value}
      </Text>
    </Column>
  );
}
