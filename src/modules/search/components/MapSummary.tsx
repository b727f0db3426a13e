import { useTranslation } from 'react-i18next';
import { LookFurther } from '@/components/CarList/LookFurther';
import { Text } from '@/components/Text/Text';
import { useChoices } from '../hooks/useChoices';
import type { Results } from '../hooks/useResults';
import { ResultsBar } from './ResultsBar';

/** What the pins cover, while no car is picked. */
export function MapSummary({ results }: { results: Results }) {
  const { t } = useTranslation(['search', 'common']);
  const { radiusKm, choose } = useChoices();
  const { data, refusal, hasMore } = results;
  const isEmpty = data?.length === 0;
  return (
    <>
      <ResultsBar results={results} />
      {!data && !refusal && (
        <Text colour="muted">{t('common:states.loading')}</Text>
      )}
      {isEmpty && (
        <Text>{t(hasMore ? 'results.noneYet' : 'results.none')}</Text>
      )}
      {(isEmpty || hasMore) && (
        <LookFurther
          found={results}
          radiusKm={radiusKm}
          onWiden={km => choose({ radiusKm: km })}
        />
      )}
    </>
  );
}
