import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Loaded } from '../Loaded/Loaded';
import { Spinner } from '../Loaded/StateMessage';
import type { Loadable } from '@/hooks/loadable';
import { useBottomInset } from '@/hooks/useBottomInset';
import { sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

function Rule() {
  return <View style={useStyles().rule} />;
}

type Props<Item> = {
  list: Loadable<Item[]> & { loadingMore: boolean; loadMore(): void };
  header?: ReactElement;
  empty: ReactElement;
  renderItem: ListRenderItem<Item>;
};

/** A page of ruled rows, newest first, that loads more near its end. */
export function RuledList<Item extends { id: string }>({
  list,
  header,
  empty,
  renderItem,
}: Props<Item>) {
  const paddingBottom = useBottomInset() + 12;
  return (
    <Loaded source={list}>
      {items =>
        items.length === 0 ? (
          empty
        ) : (
          <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            ItemSeparatorComponent={Rule}
            ListHeaderComponent={header}
            ListFooterComponent={list.loadingMore ? Spinner : null}
            onEndReached={list.loadMore}
            // A row's sheet would otherwise lose its first tap to the keyboard.
            keyboardShouldPersistTaps="handled"
            // Holding the position would put a new first row out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: sizes.gutter,
              paddingBottom,
            }}
          />
        )
      }
    </Loaded>
  );
}

const useStyles = themedStyles(palette => ({
  rule: { height: 1, backgroundColor: palette.line },
}));
