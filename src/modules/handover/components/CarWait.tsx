import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clamp } from 'es-toolkit';
import { policy } from '@domain/policy';
import { SECOND } from '@domain/time';
import { Column } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/theme/theme';

/** Counts off the time that a car has to answer, from when it is mounted. */
export function CarWait() {
  const { t } = useTranslation('handover');
  const styles = useStyles();
  const now = useNow(SECOND / 5);
  const [since] = useState(now);
  const waited = clamp(now - since, 0, policy.carAnswersWithin);
  const percent = Math.round((100 * waited) / policy.carAnswersWithin);
  const seconds = Math.max(
    1,
    Math.ceil((policy.carAnswersWithin - waited) / SECOND),
  );
  return (
    <Column gap={6}>
      <View
        accessible
        role="progressbar"
        aria-label={t('doors.waiting')}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="meta" colour="muted" centred>
        {t('doors.waitingFor', { seconds })}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  track: { borderRadius: 3, backgroundColor: palette.line, overflow: 'hidden' },
  fill: { height: 6, backgroundColor: palette.brandText },
}));
