import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Span } from '@domain/time';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { ClockNotes } from './ClockNotes';

/** A trip's start in green and its return in amber, in the car's zone. */
export function TripSpan({ span, zone }: { span: Span; zone: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const edge = (name: keyof Span) => (
    <Column gap={0}>
      <Text variant="capital" colour="muted">
        {t(`times.${name}`)}
      </Text>
      <Text variant="heading">{format.time(span[name], zone)}</Text>
    </Column>
  );
  return (
    <Column>
      <Row gap={12}>
        <Column gap={3} align="center" style={styles.rail}>
          <View style={[styles.dot, styles.start]} />
          <View style={styles.line} />
          <View style={[styles.dot, styles.end]} />
        </Column>
        <Column gap={6} grow>
          {edge('start')}
          <Text variant="metaStrong" colour="brandText">
            {format.duration(span.end - span.start)}
          </Text>
          {edge('end')}
        </Column>
      </Row>
      <ClockNotes span={span} zone={zone} />
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  rail: { alignSelf: 'stretch', paddingVertical: 13 },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  start: { backgroundColor: palette.brandText },
  end: { backgroundColor: palette.amber },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
}));
