import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportCase } from '@domain/records/support';
import { isTripCase } from '@domain/support/cases';
import { Age } from '@/components/Age/Age';
import { Badge } from '@/components/Badge/Badge';
import { Callout } from '@/components/Callout/Callout';
import { Card } from '@/components/Card/Card';
import { IconCircle, type IconName } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useCaseTitle } from '../hooks/useCaseTitle';

export const caseIcons: Record<SupportCase['kind'], IconName> = {
  question: 'chatbubble-ellipses-outline',
  report: 'flag-outline',
  lockedOut: 'key-outline',
  overdue: 'time-outline',
  noShow: 'walk-outline',
  chargeFailed: 'card-outline',
};

type Props = { supportCase: SupportCase; children?: ReactNode };

/** A case and its answer, as both its user and the desk read it. */
export function CaseCard({ supportCase, children }: Props) {
  const { t } = useTranslation('support');
  const { kind, report, text, status, answer, createdAt } = supportCase;
  return (
    <Card>
      <Row gap={12}>
        <IconCircle name={caseIcons[kind]} size={36} />
        <Column gap={4} grow>
          <Text variant="row">{useCaseTitle(supportCase)}</Text>
          <Row wrap>
            {status === 'open' ? (
              <Badge tone="waiting" label={t('cases.open')} />
            ) : (
              <Badge
                tone="good"
                label={t(answer ? 'cases.answered' : 'cases.closed')}
              />
            )}
            <Age at={createdAt} />
          </Row>
        </Column>
      </Row>
      {children}
      {report && (
        <Text variant="row">{t(`report.reasons.${report.reason}`)}</Text>
      )}
      {isTripCase(kind) && <Text colour="muted">{t(`cases.why.${kind}`)}</Text>}
      {!!text && <Text selectable>{text}</Text>}
      {!!answer && (
        <Callout
          icon="headset-outline"
          title={t('cases.answer')}
          text={answer}
        />
      )}
    </Card>
  );
}
