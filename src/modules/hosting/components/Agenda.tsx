import { useTranslation } from 'react-i18next';
import { hostAgenda } from '@domain/hostAgenda';
import { MINUTE } from '@domain/time';
import { Badge } from '@/components/Badge/Badge';
import { Callout } from '@/components/Callout/Callout';
import { RuledCard } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { Section } from '@/components/Section/Section';
import { useNow } from '@/hooks/useNow';
import type { Dashboard } from '../hooks/useDashboard';
import { usePayoutTask } from '../hooks/usePayoutTask';
import { CheckOutRow, HandoverRow, OverdueRow } from './agendaRows';
import { Folded } from './Folded';
import { RequestCard } from './RequestCard';

/** What needs the host now, and then the handovers that are coming. */
export function Agenda({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('hosting');
  const { requests, overdue, toReview, handovers } = hostAgenda(
    dashboard,
    useNow(MINUTE),
  );
  const payoutTask = usePayoutTask(dashboard);
  const tasks = [
    ...overdue.map(trip => <OverdueRow key={trip.id} booking={trip} />),
    ...toReview.map(trip => (
      <CheckOutRow key={`review ${trip.id}`} booking={trip} />
    )),
    ...(payoutTask ? [<ListRow key="payouts" {...payoutTask} />] : []),
  ];
  const count = requests.length + tasks.length;
  return (
    <>
      {count === 0 ? (
        <Callout
          icon="checkmark-circle-outline"
          title={t('needs.none')}
          text={t('needs.noneHint')}
        />
      ) : (
        <Section
          title={t('needs.title')}
          aside={<Badge tone="waiting" label={String(count)} />}
        >
          <Folded items={requests} first={2}>
            {shown =>
              shown.map(trip => <RequestCard key={trip.id} booking={trip} />)
            }
          </Folded>
          <Folded items={tasks} first={5}>
            {shown => <RuledCard>{shown}</RuledCard>}
          </Folded>
        </Section>
      )}
      {handovers.length > 0 && (
        <Section title={t('handovers.title')}>
          <RuledCard>
            {handovers.map(each => (
              <HandoverRow key={each.edge + each.booking.id} {...each} />
            ))}
          </RuledCard>
        </Section>
      )}
    </>
  );
}
