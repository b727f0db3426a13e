import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useState } from 'react';
import { range } from 'es-toolkit';
import { DAY } from '@domain/time';
import { addDays, type Day } from '@domain/zones';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { DayCell, DayLegend, DaysContext, type Days } from './DayCell';

const NoHeader = () => null;
const libraryTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};
const A_SUNDAY = Date.UTC(2023, 0, 1);

export function MonthCalendar(props: Days) {
  const { t } = useTranslation();
  const format = useFormat();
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
      {props.loadOf && <DayLegend />}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingVertical: 4 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
