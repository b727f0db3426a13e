import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';

type Paged = { hasMore: boolean; loadingMore: boolean; loadMore(): void };

/** Grows a `usePagedList` that sits inside a page, for as long as there is more. */
export function ShowMore({ list }: { list: Paged }) {
  const { t } = useTranslation();
  return (
    (list.hasMore || list.loadingMore) && (
      <Button
        kind="outline"
        small
        label={t('showMore')}
        busy={list.loadingMore}
        onPress={list.loadMore}
      />
    )
  );
}
