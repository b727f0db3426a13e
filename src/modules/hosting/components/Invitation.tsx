import { useTranslation } from 'react-i18next';
import { policy } from '@domain/policy';
import { RuledCard } from '@/components/Card/Card';
import { IconCircle } from '@/components/Icon/Icon';
import { Column } from '@/components/Layout/Layout';
import { ListRow } from '@/components/ListRow/ListRow';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';

const reasons = [
  ['earn', 'wallet-outline'],
  ['schedule', 'calendar-outline'],
  ['handover', 'phone-portrait-outline'],
  ['evidence', 'camera-outline'],
] as const;

/** For someone who has never hosted: what they would get from it. */
export function Invitation() {
  const { t } = useTranslation('hosting');
  const facts = {
    percent: 100 - policy.hostFeePercent,
    wait: useFormat().duration(policy.payoutAfter),
  };
  return (
    <>
      <Column gap={8} align="center">
        <IconCircle name="car-sport-outline" size={72} />
        <Text role="heading" variant="title" centred>
          {t('invitation.title')}
        </Text>
        <Text colour="muted" centred>
          {t('invitation.text')}
        </Text>
      </Column>
      <RuledCard>
        {reasons.map(([reason, icon]) => (
          <ListRow
            key={reason}
            icon={icon}
            title={t(`invitation.${reason}`, facts)}
            detail={t(`invitation.${reason}Hint`, facts)}
          />
        ))}
      </RuledCard>
    </>
  );
}
