import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useBottomInset } from '@/hooks/useBottomInset';
import { sizes } from '@/theme/metrics';

type Props<Item> = FlashListProps<Item> & { title: string; above: ReactNode };

/** A whole page: some sections, and under them a long list with its heading. */
export function HeadedList<Item>({ title, above, ...list }: Props<Item>) {
  const paddingBottom = useBottomInset() + 28;
  return (
    <FlashList
      {...list}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      ListHeaderComponent={
        <Column gap={20} style={styles.above}>
          {above}
          <Text role="heading" variant="section">
            {title}
          </Text>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ above: { paddingTop: 16 } });
