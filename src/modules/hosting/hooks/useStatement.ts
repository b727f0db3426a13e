import { useTranslation } from 'react-i18next';
import { getNumberFormatSettings, getTimeZone } from 'react-native-localize';
import { readStatement, statementCsv } from '@domain/earnings/statement';
import { useMe } from '@/hooks/useMe';
import { useTask } from '@/hooks/useTask';
import { useBackend, useDevice } from '@/providers/outside';
import { fetchList } from '@/services/records.service';
import type { EarningsView } from './useEarnings';

/** Shares the ledger's entries behind the figures that are showing. */
export function useStatement(view: EarningsView) {
  const { t } = useTranslation('hosting');
  const backend = useBackend();
  const device = useDevice();
  const hostId = useMe().id;
  const { currency, period, carLabels } = view;
  return useTask(async () => {
    const entries = await readStatement(query => fetchList(backend, query), {
      ...period,
      hostId,
      currency,
    });
    await device.shareFile({
      name: `kerbkey-${view.month ?? view.year}-${currency}.csv`,
      type: 'text/csv',
      text: statementCsv(entries, {
        headings: t('statement.headings', { returnObjects: true }),
        kinds: t('statement.kinds', { returnObjects: true }),
        carLabels,
        // A spreadsheet follows the system's region, not this app's language.
        decimalMark: getNumberFormatSettings().decimalSeparator,
        zone: getTimeZone(),
      }),
    });
  });
}
