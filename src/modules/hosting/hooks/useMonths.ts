import { getTimeZone } from 'react-native-localize';
import { QUARTER_HOUR } from '@domain/time';
import { monthOf } from '@domain/zones';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

export const useThisMonth = () => monthOf(useNow(QUARTER_HOUR), getTimeZone());

export function useMonthName() {
  const format = useFormat();
  return (month: string, style: 'month' | 'shortMonth' = 'month') =>
    format.day(`${month}-01`, style);
}
