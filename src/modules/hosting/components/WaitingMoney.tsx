import { useTranslation } from 'react-i18next';
import { waitingEarnings } from '@domain/queries/hosting';
import { RuledCard } from '@/components/Card/Card';
import { Loaded } from '@/components/Loaded/Loaded';
import { ShowMore } from '@/components/Loaded/ShowMore';
import { Section } from '@/components/Section/Section';
import { useMe } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';
import { WaitingRow } from './WaitingRow';

/** Earnings that are in no payout yet, the soonest to be paid first. */
export function WaitingMoney() {
  const { t } = useTranslation('hosting');
  const { id } = useMe();
  const list = usePagedList(limit => waitingEarnings(id, limit), {
    first: 5,
    keep: true,
  });
  return (
    <Loaded source={list}>
      {earnings =>
        earnings.length > 0 && (
          <Section title={t('waiting.title')}>
            <RuledCard>
              {earnings.map(earning => (
                <WaitingRow key={earning.id} earning={earning} />
              ))}
            </RuledCard>
            <ShowMore list={list} />
          </Section>
        )
      }
    </Loaded>
  );
}
