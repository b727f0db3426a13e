import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countFilters } from '@domain/search/wish';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useChoices } from '../hooks/useChoices';
import type { Results } from '../hooks/useResults';
import { FilterSheet } from './FilterSheet';

function useWords({ data, progress, greyed, hasMore, coveredKm }: Results) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const { order } = useChoices();
  const count = data?.length ?? 0;
  if (count > 0 && (greyed || !progress)) {
    return [
      t('results.last'),
      t(greyed ? 'results.lastHint' : 'results.updating'),
    ];
  }
  const within = t('results.within', { distance: format.distance(coveredKm) });
  return [
    t(hasMore ? 'results.nearest' : 'results.all', { count }),
    count > 1 ? `${within} · ${t(`orders.${order}`)}` : within,
  ];
}

/** Says exactly what the results cover, beside the way to narrow them. */
export function ResultsBar({ results }: { results: Results }) {
  const { t } = useTranslation('search');
  const [title, detail] = useWords(results);
  const active = countFilters(useChoices().filters);
  const format = useFormat();
  const failure = results.refusal?.code !== 'offline' && results.refusal;
  const [filtering, setFiltering] = useState(false);
  return (
    <Column>
      <Row>
        <Column gap={0} grow aria-live="polite">
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="meta" colour="muted">
            {detail}
          </Text>
        </Column>
        <Button
          small
          kind={active > 0 ? 'primary' : 'outline'}
          icon="options-outline"
          label={t('filters.title') + (active > 0 ? ` · ${active}` : '')}
          onPress={() => setFiltering(true)}
        />
      </Row>
      {results.data && failure && (
        <Callout
          tone="stopped"
          icon="alert-circle-outline"
          title={t('results.failed')}
          text={format.refusal(failure)}
          onPress={results.retry}
        />
      )}
      {filtering && (
        <FilterSheet
          localCurrency={
            results.progress?.currency ?? results.data?.[0]?.car.currency
          }
          onClose={() => setFiltering(false)}
        />
      )}
    </Column>
  );
}
