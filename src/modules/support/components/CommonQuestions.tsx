import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { policy } from '@domain/policy';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { Tappable } from '@/components/Button/Tappable';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { RowGroup } from '@/components/Section/RowGroup';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { sizes } from '@/theme/metrics';

const topics = [
  'cancel',
  'unlock',
  'late',
  'claim',
  'licence',
  'payout',
] as const;

export function CommonQuestions() {
  const { t } = useTranslation('support');
  const { number } = useFormat();
  const [open, setOpen] = useState<string | null>(null);
  const replace = {
    refundHours: policy.fullRefundNotice / HOUR,
    failures: policy.unlockFailuresForFreeExit,
    exitHours: policy.freeExitWithin / HOUR,
    lockoutMinutes: policy.reportLockedOutWithin / MINUTE,
    lateRate: number(policy.lateRatePercent / 100),
    claimHours: policy.claimWithin / HOUR,
    answerHours: policy.answerClaimWithin / HOUR,
    checkInMinutes: policy.checkInOpens / MINUTE,
    payoutDays: policy.payoutAfter / DAY,
    hostFee: policy.hostFeePercent,
  };
  return (
    <RowGroup title={t('help.common')}>
      {topics.map(topic => (
        <Column key={topic} gap={0}>
          <Tappable
            aria-expanded={open === topic}
            onPress={() => setOpen(open === topic ? null : topic)}
          >
            <Row style={styles.question}>
              <Text variant="row" grow>
                {t(`questions.${topic}.ask`)}
              </Text>
              <Icon
                name={open === topic ? 'chevron-up' : 'chevron-down'}
                size={16}
                colour="muted"
              />
            </Row>
          </Tappable>
          {open === topic && (
            <Text colour="muted" style={styles.answer}>
              {t(`questions.${topic}.answer`, { replace })}
            </Text>
          )}
        </Column>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: sizes.control, paddingVertical: 10 },
  answer: { paddingBottom: 14 },
});
