import { useTranslation } from 'react-i18next';
import { BLOCK_HORIZON } from '@domain/listing/blockPlan';
import { weekFrom } from '@domain/listing/fleet';
import { DAY } from '@domain/time';
import { addDays, type Day } from '@domain/zones';
import { IconButton } from '@/components/Button/IconButton';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/theme';
import { STRIP_INSET } from './WeekStrip';

const LAST_WEEK = Math.floor(BLOCK_HORIZON / (7 * DAY)) - 1;

type Props = {
  firstDay: Day;
  weeksAhead: number;
  onChange(weeksAhead: number): void;
};

export function WeekHeader({ firstDay, weeksAhead, onChange }: Props) {
  const { t } = useTranslation('listing');
  const format = useFormat();
  const styles = useStyles();
  return (
    <Column gap={0} style={styles.header}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('fleet.previous')}
          disabled={weeksAhead === 0}
          onPress={() => onChange(weeksAhead - 1)}
        />
        <Text variant="heading" aria-live="polite" centred grow>
          {[firstDay, addDays(firstDay, 6)]
            .map(day => format.day(day, 'shortDate'))
            .join(' – ')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('fleet.next')}
          disabled={weeksAhead === LAST_WEEK}
          onPress={() => onChange(weeksAhead + 1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weekFrom(firstDay).map(day => {
          const isToday = weeksAhead === 0 && day === firstDay;
          return (
            <Column key={day} gap={0} align="center" grow>
              <Text
                variant="meta"
                colour={isToday ? 'brandText' : 'muted'}
                maxFontSizeMultiplier={1.2}
              >
                {format.day(day, 'weekday')}
              </Text>
              <Text variant="row" colour={isToday ? 'brandText' : 'text'}>
                {Number(day.slice(-2))}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  header: {
    padding: STRIP_INSET,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
}));
