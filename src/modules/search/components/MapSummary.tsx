import { useTranslation } from 'react-i18next';
import { LookFurther } from '@/components/CarList/LookFurther';
import { Loaded } from '@/components/Loaded/Loaded';
import { Text } from '@/components/Text/Text';
import { useChoices } from '../hooks/useChoices';
import type { Results } from '../hooks/useResults';
import { ResultsBar } from './ResultsBar';

/** What the pins cover, while no car is picked. */
export function MapSummary({ results }: { results: Results }) {
  const { t } = useTranslation(['search', 'common']);
  const { radiusKm, choose } = useChoices();
  const { data, hasMore } = results;
  const isEmpty = data?.length === 0;
  return (
    <>
      <ResultsBar results={results} />
      <Loaded source={results}>
        {() =>
          isEmpty && (
            <Text>{t(hasMore ? 'results.noneYet' : 'results.none')}</Text>
          )
        }
      </Loaded>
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
