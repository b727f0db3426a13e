import { Platform, Pressable, Text, View } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { formatTime } from '@domain/format';
import { radius, sizes, typeScale } from '@/theme/metrics';
import { themedStyles, usePalette, useScheme } from '@/theme/theme';
import type { TimePickerProps } from '../device';

const quarter = 15;
const lastQuarter = 24 * 60 - quarter;

// The picker works on one day in UTC, so the phone's zone cannot shift a time.
const toDate = (minute: number) => new Date(Date.UTC(2001, 0, 15, 0, minute));

function toQuarter(date: Date) {
  const minute = date.getUTCHours() * 60 + date.getUTCMinutes();
  return Math.min(Math.round(minute / quarter) * quarter, lastQuarter);
}

const spell = (minute: number, locale: string) =>
  formatTime(toDate(minute).getTime(), 'UTC', 'clock', locale);

export function TimePicker({
  label,
  minute,
  locale,
  onChange,
}: TimePickerProps) {
  const styles = useStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const picker = {
    mode: 'time',
    value: toDate(minute),
    timeZoneName: 'UTC',
    minuteInterval: quarter,
    onValueChange: (_event: unknown, date: Date) => onChange(toQuarter(date)),
  } as const;
  const icon = (
    <Ionicons name="time-outline" size={20} color={palette.muted} aria-hidden />
  );

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.field}>
        {icon}
        <DateTimePicker
          {...picker}
          display="compact"
          locale={locale}
          themeVariant={scheme}
          accentColor={palette.brandText}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  const time = spell(minute, locale);
  const openDialog = () =>
    DateTimePickerAndroid.open({
      ...picker,
      display: 'spinner',
      is24Hour: spell(13 * 60, locale).includes('13'),
    });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={time}
      onPress={openDialog}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      {icon}
      <Text style={styles.time}>{time}</Text>
    </Pressable>
  );
}

const useStyles = themedStyles(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: palette.fieldLine,
    backgroundColor: palette.surface,
  },
  pressed: { opacity: 0.7 },
  time: { ...typeScale.heading, flexShrink: 1, color: palette.text },
}));
