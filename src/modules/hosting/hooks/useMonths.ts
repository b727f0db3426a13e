import { getTimeZone } from 'react-native-localize';
import { QUARTER_HOUR } from '@domain/time';
import { monthOf } from '@domain/zones';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

export const useThisMonth = () => monthOf(useNow(QUARTER_HOUR), getTimeZone());

export function useMonthName() {
  const { time } = useFormat();
  return (month: string, style: 'month' | 'shortMonth' = 'month') =>
    time(Date.parse(`${month}-15T00:00:00Z`), 'UTC', style);
}
