import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import type { EarningsView } from '../hooks/useEarnings';
import { useMonthName } from '../hooks/useMonths';
import { useStatement } from '../hooks/useStatement';

export function StatementButton({ view }: { view: EarningsView }) {
  const { t } = useTranslation('hosting');
  const monthName = useMonthName();
  const { run, busy, refusal } = useStatement(view);
  const period = view.month ? monthName(view.month) : view.year;
  return (
    <>
      <RefusalCallout refusal={refusal} />
      <Button
        icon="share-outline"
        label={t('statement.export', { period })}
        busy={busy}
        onPress={run}
      />
    </>
  );
}
