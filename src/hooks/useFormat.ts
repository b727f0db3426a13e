import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findBestLanguageTag, getCountry } from 'react-native-localize';
import { once } from 'es-toolkit';
import { formatTime, languageOf, type TimeStyle } from '@domain/format';
import { formatMoney } from '@domain/money';
import { KM_PER_MILE } from '@domain/readings';
import { languages } from '@domain/records/people';
import type { Refusal } from '@domain/refusal';
import { DAY, HOUR, MINUTE } from '@domain/time';
import type { Day } from '@domain/zones';
import { useAppSelector } from '@/store/hooks';

const phone = once(() => ({
  language: languageOf(findBestLanguageTag(languages)?.languageTag ?? ''),
  // Some regions are numbers, such as 419 for Latin America.
  country: /^[A-Z]{2}$/.exec(getCountry())?.[0],
}));

export const useLanguageChoice = () =>
  useAppSelector(state => state.preferences.language) ?? phone().language;

/** Money, times, distances and refusals, in the user's own form. */
export function useFormat() {
  const { t } = useTranslation(['common', 'refusals']);
  const language = useLanguageChoice();
  return useMemo(() => {
    const { country = '' } = phone();
    const locale = [language, country].filter(Boolean).join('-');
    const usesMiles = ['US', 'GB', 'LR', 'MM'].includes(country);
    const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
    const number = (value: number) => numbers.format(value);
    const money = (amount: number, currency: string) =>
      formatMoney(amount, currency, locale);
    const time = (at: number, zone: string, style: TimeStyle = 'moment') =>
      formatTime(at, zone, style, locale);
    function distance(km: number) {
      const value = usesMiles ? km / KM_PER_MILE : km;
      const amount = number(Math.abs(value) < 10 ? value : Math.round(value));
      return t(usesMiles ? 'units.miles' : 'units.km', { amount });
    }
    return {
      locale,
      country,
      usesMiles,
      number,
      rating: (average: number) =>
        average.toLocaleString(locale, {
          minimumFractionDigits: 1,
          maximumFractionDigits: 1,
        }),
      money,
      time,
      day: (day: Day, style: TimeStyle = 'fullDate') =>
        time(Date.parse(day), 'UTC', style),
      /** Rounds up to the minute: `1 d 2 h`, `45 min`. */
      duration(length: number) {
        const whole = Math.ceil(Math.max(length, 0) / MINUTE) * MINUTE;
        const parts = [
          ['units.days', Math.floor(whole / DAY)],
          ['units.hours', Math.floor((whole % DAY) / HOUR)],
          ['units.minutes', (whole % HOUR) / MINUTE],
        ] as const;
        const shown = parts.filter(([, count]) => count > 0);
        return (shown.length > 0 ? shown : [parts[2]])
          .map(([unit, count]) => t(unit, { count }))
          .join(' ');
      },
      distance,
      /** A car's public point is rough, so no car is nearer than that. */
      away: (km: number) =>
        t('units.away', { distance: distance(Math.max(km, 0.1)) }),
      /** The facts `amount` with `currency`, `time` with `zone`, and `km` are formatted. */
      refusal({ code, facts = {} }: Refusal): string {
        const { amount, currency, zone, km, context } = facts;
        const replace = {
          ...facts,
          ...(currency && { amount: money(Number(amount), String(currency)) }),
          ...(km !== undefined && { distance: distance(Number(km)) }),
          ...(zone && { time: time(Number(facts.time), String(zone)) }),
        };
        const general = t(`refusals:${code}`, { replace });
        return context
          ? t(`refusals:${code}_${context}`, general, { replace })
          : general;
      },
    };
  }, [language, t]);
}
