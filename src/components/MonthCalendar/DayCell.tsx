import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type DateData } from 'react-native-calendars';
import { createContext, useContext } from 'react';
import type { DayLoad } from '@domain/availability';
import { type Day } from '@domain/zones';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Tappable } from '../Button/Tappable';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export type Days = {
  /** The first and last days that can be chosen. */
  from: Day;
  until: Day;
  /** Drawn as a mint band from a green start to an amber return. */
  chosen?: { first: Day; last: Day };
  /** The day whose details are shown beside the calendar. */
  ringed?: Day;
  /** How much of a day is taken. */
  loadOf?(day: Day): DayLoad;
  onPressDay(day: Day): void;
};

// The library redraws a day only when its own props change, so ours go by context.
export const DaysContext = createContext<Days | null>(null);

export function DayCell({ date }: { date?: DateData }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const calendar = useContext(DaysContext);
  if (!date || !calendar) {
    return null;
  }
  const day = date.dateString;
  const { first = '', last = '' } = calendar.chosen ?? {};
  const outside = day < calendar.from || day > calendar.until;
  const load = outside ? 'free' : calendar.loadOf?.(day) ?? 'free';
  const inBand = day >= first && day <= last;
  const isFirst = day === first;
  const isLast = day === last && !isFirst;
  const plainInk = outside || load === 'full' ? 'muted' : 'text';
  const endInk = isFirst ? 'onBrand' : 'shade';
  const spoken = [
    format.day(day),
    load !== 'free' && t(`calendar.${load}`),
    inBand && t('calendar.chosen'),
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={outside}
      onPress={() => calendar.onPressDay(day)}
      style={[styles.cell, outside && styles.outside]}
    >
      {inBand && first !== last && (
        <View
          style={[
            styles.band,
            isFirst && styles.bandFrom,
            isLast && styles.bandTo,
          ]}
        />
      )}
      <View
        style={[
          styles.disc,
          day === calendar.ringed && styles.ringed,
          isFirst && styles.first,
          isLast && styles.last,
        ]}
      >
        <Text
          variant="row"
          maxFontSizeMultiplier={1.3}
          colour={isFirst || isLast ? endInk : plainInk}
          style={load === 'full' && styles.struck}
        >
          {date.day}
        </Text>
        {load === 'partly' && <View style={styles.dot} />}
      </View>
    </Tappable>
  );
}

/** Says what the marks on a day mean. A screen reader hears it with each day. */
export function DayLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row aria-hidden gap={16} justify="center">
      <Row gap={5}>
        <Icon name="ellipse" size={7} colour="amber" />
        <Text variant="meta" colour="muted">
          {t('calendar.partly')}
        </Text>
      </Row>
      <Text variant="meta" colour="muted" style={styles.struck}>
        {t('calendar.full')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  cell: { alignSelf: 'stretch', alignItems: 'center', minWidth: 0 },
  outside: { opacity: 0.4 },
  band: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    backgroundColor: palette.brandTint,
  },
  bandFrom: { left: '50%' },
  bandTo: { right: '50%' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  ringed: { borderWidth: 1.5, borderColor: palette.brandText },
  first: { backgroundColor: palette.brand },
  last: { backgroundColor: palette.amber },
  struck: { textDecorationLine: 'line-through' },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.amber,
  },
}));
