import { StyleSheet } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ListRow/ListRow';
import { Text } from '@/components/Text/Text';

/** A row with its present value at the right. */
export function FactRow({ value, ...row }: ListRowProps & { value: string }) {
  return (
    <ListRow
      {...row}
      aside={
        <Text colour="muted" style={styles.value}>
          {value}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', textAlign: 'right' },
});
