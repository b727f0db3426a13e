import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Booking } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { Card } from '@/components/Card/Card';
import { IconCircle } from '@/components/Icon/Icon';
import { Row } from '@/components/Layout/Layout';
import { useNextStep } from '@/components/NextStep/useNextStep';
import { RequestAnswer } from '@/components/Request/RequestAnswer';
import { Text } from '@/components/Text/Text';
import { usePalette } from '@/theme/theme';
import { ExitButton } from '@/components/Exit/ExitButton';

export function NextStepCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const { kind, notice, freeExit, action } = useNextStep(booking);
  const borderColor = usePalette().tones[notice.tone].fill;
  return (
    <Card style={[styles.card, { borderColor }]}>
      <Row gap={12}>
        <IconCircle name={notice.icon} tone={notice.tone} />

        <Text role="heading" variant="heading" grow>
          {notice.title}
        </Text>
      </Row>
      <Text colour="muted">{notice.text}</Text>
      {!!booking.stopped?.note && (
        <Callout
          tone="done"
          icon="chatbox-outline"
          title={t('detail.reasonGiven')}
          text={booking.stopped.note}
        />
      )}
      {booking.holdingCaseIds.length > 0 && (
        <Callout
          tone="underWay"
          icon="help-buoy-outline"
          text={t('detail.withSupport')}
        />
      )}
      {kind === 'answer' && <RequestAnswer booking={booking} />}
      {action && <Button {...action} />}
      {!!freeExit && (
        <>
          <Callout icon="shield-checkmark-outline" text={freeExit} />
          <ExitButton booking={booking} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 2 } });
