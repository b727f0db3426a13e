import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Booking } from '@domain/records/trips';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { themedStyles } from '@/theme/theme';

const stages = ['booked', 'confirmed', 'started', 'returned'] as const;

export function ProgressStrip({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['trips', 'common']);
  const styles = useStyles();
  const reached = [
    booking.confirmedAt,
    booking.checkIn,
    booking.completedAt,
  ].filter(Boolean).length;
  const names = stages.map(stage => t(`progress.${stage}`));
  const position = t('common:step', {
    step: reached + 1,
    steps: stages.length,
  });
  return (
    <Row
      gap={6}
      align="flex-start"
      accessible
      role="group"
      aria-label={`${position}: ${names[reached]}`}
    >
      {names.map((name, index) => (
        <Column key={name} gap={6} style={styles.stage}>
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <Text
            variant={index === reached ? 'metaStrong' : 'meta'}
            colour={index === reached ? 'brandText' : 'muted'}
            maxFontSizeMultiplier={1.25}
          >
            {name}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  // Equal, until a long name needs some of a short one's room.
  stage: { flexGrow: 1, flexShrink: 1 },
  bar: {
    minWidth: 54,
    height: 5,
    borderRadius: 3,
    backgroundColor: palette.line,
  },
  reached: { backgroundColor: palette.brandText },
}));
