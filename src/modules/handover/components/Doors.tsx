import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { Booking, CarCommandKind } from '@domain/records/trips';
import { Badge } from '@/components/Badge/Badge';
import { Tappable } from '@/components/Button/Tappable';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { radius } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';
import { CarWait } from './CarWait';

const keys = [
  { kind: 'lock', icon: 'lock-closed-outline' },
  { kind: 'unlock', icon: 'lock-open-outline' },
] as const;

const tones = {
  locked: 'good',
  unlocked: 'underWay',
  unsure: 'waiting',
} as const;

/** A connected car's key. */
export function Doors({ booking }: { booking: Booking }) {
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const palette = usePalette();
  const { run, busy, refusal } = useAction('trip.command');
  const [sent, setSent] = useState<CarCommandKind>();

  async function send(kind: CarCommandKind) {
    setSent(kind);
    // A fresh id each time: repeating an old command would move no lock.
    if ((await run({ bookingId: booking.id, kind }, uuid())).ok) {
      toast(t(`doors.done.${kind}`));
    }
  }

  return (
    <Column>
      <Row gap={12} align="stretch">
        {keys.map(({ kind, icon }) => (
          <Tappable
            key={kind}
            aria-label={t(`doors.${kind}`)}
            aria-busy={busy && sent === kind}
            disabled={busy}
            onPress={() => send(kind)}
            style={[styles.key, busy && sent !== kind && styles.idle]}
          >
            <View style={styles.glyph}>
              {busy && sent === kind ? (
                <ActivityIndicator aria-hidden color={palette.onBrand} />
              ) : (
                <Icon name={icon} size={32} colour="onBrand" />
              )}
            </View>
            <Text variant="heading" colour="onBrand" centred>
              {t(`doors.${kind}`)}
            </Text>
          </Tappable>
        ))}
      </Row>
      <RefusalCallout refusal={refusal} />
      {busy ? (
        <CarWait />
      ) : (
        <Row justify="center">
          <Badge
            tone={tones[booking.doors]}
            label={t(`doors.state.${booking.doors}`)}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  key: {
    flex: 1,
    gap: 6,
    paddingVertical: 20,
    alignItems: 'center',
    borderRadius: radius.large,
    backgroundColor: palette.brand,
  },
  idle: { opacity: 0.45 },
  glyph: { height: 36, justifyContent: 'center' },
}));
