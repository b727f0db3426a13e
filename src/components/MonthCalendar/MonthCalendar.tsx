import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { createContext, useContext, useState } from 'react';
import { range } from 'es-toolkit';
import type { DayLoad } from '@domain/availability';
import { DAY } from '@domain/time';
import { addDays, type Day } from '@domain/zones';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { IconButton } from '../Button/IconButton';
import { Tappable } from '../Button/Tappable';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = {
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
const DaysContext = createContext<Props | null>(null);

function DayCell({ date }: { date?: DateData }) {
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

const NoHeader = () => null;
const libraryTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};
const A_SUNDAY = Date.UTC(2023, 0, 1);

export function MonthCalendar(props: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const startOfMonth = (day: Day) => `${day.slice(0, 7)}-01`;
  const [month, setMonth] = useState(
    startOfMonth(props.chosen?.first ?? props.from),
  );
  const next = startOfMonth(addDays(month, 31));
  const firstDay = /-(US|CA|JP|BR|MX)$/.test(format.locale) ? 0 : 1;
  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previous')}
          disabled={month <= props.from}
          onPress={() => setMonth(startOfMonth(addDays(month, -1)))}
        />
        <Text variant="heading" aria-live="polite" centred grow>
          {format.day(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.next')}
          disabled={next > props.until}
          onPress={() => setMonth(next)}
        />
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {range(7).map(index => (
          <Text
            key={index}
            variant="meta"
            colour="muted"
            maxFontSizeMultiplier={1.2}
            centred
            grow
          >
            {format.time(A_SUNDAY + (firstDay + index) * DAY, 'UTC', 'weekday')}
          </Text>
        ))}
      </Row>
      <DaysContext value={props}>
        <Calendar
          key={month}
          initialDate={month}
          firstDay={firstDay}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={DayCell}
          theme={libraryTheme}
          style={styles.grid}
        />
      </DaysContext>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  weekdays: { paddingVertical: 4 },
  grid: { paddingLeft: 0, paddingRight: 0 },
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
