import { useTranslation } from 'react-i18next';
import type { SupportCase } from '@domain/records/support';

export function useCaseTitle({ kind, report }: SupportCase) {
  const { t } = useTranslation('support');
  return report ? t(`report.about.${report.kind}`) : t(`cases.${kind}`);
}
