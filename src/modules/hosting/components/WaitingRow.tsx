import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { waitReason } from '@domain/earnings/earning';
import { claimsOfTrip } from '@domain/queries/core';
import type { Earning } from '@domain/records/earnings';
import { Tappable } from '@/components/Button/Tappable';
import { IconCircle } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useList } from '@/hooks/useRecords';

const looks = {
  trip: { name: 'car-outline', tone: 'underWay' },
  time: { name: 'time-outline', tone: 'brand' },
  nextPayout: { name: 'time-outline', tone: 'brand' },
  payment: { name: 'card-outline', tone: 'waiting' },
  claim: { name: 'document-text-outline', tone: 'waiting' },
  support: { name: 'help-buoy-outline', tone: 'waiting' },
  account: { name: 'wallet-outline', tone: 'waiting' },
  deduction: { name: 'arrow-undo-outline', tone: 'stopped' },
} as const;

/** One trip's unpaid money, with why it waits and until when. */
export function WaitingRow({ earning }: { earning: Earning }) {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  const { money, time } = useFormat();
  const me = useMe();
  const now = useNow();
  const { id: bookingId, timezone, notBefore } = earning;
  const reason = waitReason(earning, me.payoutStatus, now);
  const claim = useList(
    reason === 'claim' ? claimsOfTrip(bookingId, me.id) : null,
  ).data?.find(each => each.status === 'open');

  const at = (moment: number) => ({
    time: time(moment, timezone, 'shortMoment'),
  });
  const sentences = [
    t(`waiting.${reason}`, at(notBefore)),
    claim?.dueAt && t('waiting.claimStep', at(claim.dueAt)),
    ['claim', 'support', 'payment'].includes(reason) &&
      now < notBefore &&
      t('waiting.notBefore', at(notBefore)),
  ];
  return (
    <Tappable
      onPress={() =>
        claim
          ? navigation.navigate('Claim', { claimId: claim.id })
          : navigation.navigate('Trip', { bookingId })
      }
    >
      <Row gap={12} align="flex-start" style={styles.row}>
        <IconCircle {...looks[reason]} size={36} />
        <Column gap={1} grow>
          <Row justify="space-between" wrap style={styles.title}>
            <Text variant="row">
              {earning.carName} · {time(earning.start, timezone, 'shortDate')}
            </Text>
            <Text variant="row">{money(earning.unpaid, earning.currency)}</Text>
          </Row>
          <Text variant="meta" colour="muted">
            {sentences.filter(Boolean).join(' ')}
          </Text>
        </Column>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  title: { rowGap: 0 },
});
