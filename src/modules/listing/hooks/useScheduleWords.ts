import { useTranslation } from 'react-i18next';
import { uniq } from 'es-toolkit';
import type { BlockPlan } from '@domain/listing/blockPlan';
import type { WeeklyUse } from '@domain/records/cars';
import { DAY, MINUTE } from '@domain/time';
import type { Day } from '@domain/zones';
import { unbroken } from '@/helpers/unbroken';
import { useFormat } from '@/hooks/useFormat';

export const mondayFirst = [1, 2, 3, 4, 5, 6, 0];
const FIRST_SUNDAY = 3 * DAY;

export const isAllDay = ({ from, to }: Omit<WeeklyUse, 'weekdays'>) =>
  from === 0 && to === 0;

/** Days and wall-clock times in words. They belong to no zone. */
export function useScheduleWords() {
  const { t } = useTranslation('listing');
  const format = useFormat();
  const date = (day: Day) => format.day(day, 'date');
  const clock = (minute: number) =>
    format.time(minute * MINUTE, 'UTC', 'clock');
  const weekday = (day: number) =>
    format.time(FIRST_SUNDAY + day * DAY, 'UTC', 'weekday');
  return {
    date,
    weekday,
    plan({ first, last, hours }: BlockPlan) {
      if (!hours) {
        return uniq([first, last]).map(date).join(' – ');
      }
      const lastDate = last === first ? '' : `${date(last)}, `;
      return [
        `${date(first)}, ${clock(hours.from)}`,
        lastDate + clock(hours.to),
      ]
        .map(unbroken)
        .join(' – ');
    },
    weekdays: ({ weekdays }: WeeklyUse) =>
      weekdays.length === 7
        ? t('weekly.everyDay')
        : mondayFirst
            .filter(day => weekdays.includes(day))
            .map(weekday)
            .join(', '),
    weeklyHours: ({ from, to }: WeeklyUse) =>
      isAllDay({ from, to })
        ? t('weekly.allDay')
        : t(to > from ? 'weekly.hours' : 'weekly.overnight', {
            from: clock(from),
            to: clock(to),
          }),
  };
}
