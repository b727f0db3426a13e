import { useNavigation } from '@react-navigation/native';
import { lowerCase, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Payout } from '@domain/records/earnings';
import type { Job, JobKind } from '@domain/records/machinery';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { usePerson } from '@/hooks/usePerson';
import { DeskButton } from './DeskButton';

type Props = {
  title: string;
  detail: string;
  error: string | null;
  children: ReactNode;
};

function Stuck({ title, detail, error, children }: Props) {
  const { t } = useTranslation('support');
  return (
    <Column gap={10} style={styles.row}>
      <Column gap={1}>
        <Text variant="heading">{title}</Text>
        <Text variant="meta" colour="muted">
          {detail}
        </Text>
      </Column>
      {!!error && (
        <Callout
          tone="stopped"
          icon="alert-circle-outline"
          title={t('stuck.lastError')}
          text={error}
        />
      )}
      <Row wrap>{children}</Row>
    </Column>
  );
}

function useTries(count: number, nextAt: number) {
  const { t } = useTranslation('support');
  return t('stuck.tries', {
    count,
    wait: useFormat().duration(nextAt - useNow()),
  });
}

const jobSubjects: Partial<Record<JobKind, 'trip' | 'claim' | 'user'>> = {
  bookingTimer: 'trip',
  paymentStep: 'trip',
  reviewTimer: 'trip',
  claimTimer: 'claim',
  collectClaim: 'claim',
  checkPayoutAccount: 'user',
  forgetCard: 'user',
  gatherPayout: 'user',
};

function SubjectButton({ job: { kind, subjectId } }: { job: Job }) {
  const { t } = useTranslation('support');
  const { navigate } = useNavigation();
  const ways = {
    trip: () => navigate('DeskTrip', { bookingId: subjectId }),
    claim: () => navigate('DeskClaim', { claimId: subjectId }),
    user: () => navigate('DeskUser', { userId: subjectId }),
  };
  const subject = jobSubjects[kind];
  return (
    subject && (
      <Button
        small
        kind="quiet"
        label={t(`stuck.open.${subject}`)}
        onPress={ways[subject]}
      />
    )
  );
}

export function JobRow({ item }: { item: Job }) {
  const { t } = useTranslation('support');
  return (
    <Stuck
      title={t(`jobs.${item.kind}`)}
      detail={useTries(item.attempts, item.dueAt)}
      error={item.lastError}
    >
      <DeskButton
        key={item.id}
        small
        action="retryJob"
        input={{ jobId: item.id }}
      />
      <SubjectButton job={item} />
    </Stuck>
  );
}

export function PayoutRow({ item }: { item: Payout }) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const {
    id: payoutId,
    hostId: userId,
    amount,
    currency,
    tries,
    failure,
  } = item;
  return (
    <Stuck
      title={`${useFormat().money(amount, currency)} · ${
        usePerson(userId).name
      }`}
      detail={useTries(tries, failure?.retryAt ?? 0)}
      error={failure && upperFirst(lowerCase(failure.reason))}
    >
      <DeskButton
        key={payoutId}
        small
        action="retryPayout"
        input={{ payoutId }}
      />
      <Button
        small
        kind="quiet"
        label={t('stuck.open.user')}
        onPress={() => navigation.navigate('DeskUser', { userId })}
      />
    </Stuck>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 16 } });
