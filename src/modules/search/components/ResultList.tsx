import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import type { Match } from '@domain/search/wish';
import { Loaded } from '@/components/Loaded/Loaded';
import { useFormat } from '@/hooks/useFormat';
import { sizes } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';
import { useChoices } from '../hooks/useChoices';
import type { Results } from '../hooks/useResults';
import { CarTile } from './CarTile';
import { ResultsEnd } from './ResultsEnd';

const keyOf = ({ car }: Match) => car.id;

type Props = {
  results: Results;
  /** Stands where the cars would be, when there is nothing to search for. */
  instead: ReactNode;
  onPull(): void;
  /** Scrolls away above the cars. */
  children: ReactNode;
};

export function ResultList({ results, instead, onPull, children }: Props) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const styles = useStyles();
  const palette = usePalette();
  const { order, filters } = useChoices();
  const { data, wish, refusal, greyed } = results;
  const [pulled, setPulled] = useState(false);
  const list = useRef<FlashListRef<Match>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop(), [wish, order]);

  async function refresh() {
    setPulled(true);
    onPull();
    await results.restart();
    setPulled(false);
  }
  // In any other order new cars land among the old, so the list starts over.
  const growsAtEnd = order === 'nearest';
  async function loadMore() {
    await results.loadMore();
    if (!growsAtEnd) {
      list.current?.scrollToTop();
    }
  }

  const renderItem = useCallback(
    ({ item: { car, km, total } }: { item: Match }) => (
      <CarTile
        car={car}
        km={km}
        offer={t(filters.delivered ? 'car.totalDelivered' : 'car.total', {
          amount: format.money(total, car.currency),
        })}
        delivered={filters.delivered}
        greyed={greyed}
      />
    ),
    [filters.delivered, format, greyed, t],
  );

  return (
    <FlashList
      ref={list}
      data={data ?? []}
      keyExtractor={keyOf}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<>{children}</>}
      ListFooterComponent={
        <>
          {instead || (
            <Loaded source={results}>
              {() => <ResultsEnd results={{ ...results, loadMore }} />}
            </Loaded>
          )}
        </>
      }
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      // The filter sheet would otherwise lose its first tap to the keyboard.
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1.5}
      onEndReached={() => {
        if (growsAtEnd && results.lastPageWasFull && !refusal) {
          void loadMore();
        }
      }}
      refreshControl={
        <RefreshControl
          refreshing={pulled}
          onRefresh={refresh}
          tintColor={palette.onBrand}
          colors={[palette.brand]}
        />
      }
    />
  );
}

const useStyles = themedStyles(palette => ({
  content: { flexGrow: 1, backgroundColor: palette.page },
  footer: { paddingHorizontal: sizes.gutter, paddingBottom: 84 },
}));
