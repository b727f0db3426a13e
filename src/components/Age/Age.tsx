import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { Text } from '../Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

function useAge(at: number) {
  const { t } = useTranslation('messages');
  const format = useFormat();
  const age = useNow() - at;
  if (age >= 7 * DAY) {
    return format.time(at, getTimeZone(), 'shortDate');
  }
  const unit = [DAY, HOUR, MINUTE].find(length => age >= length);
  return unit ? format.duration(age - (age % unit)) : t('justNow');
}

/** How long ago, in one unit; after a week, the date. */
export function Age({ at }: { at: number }) {
  return (
    <Text variant="meta" colour="muted">
      {useAge(at)}
    </Text>
  );
}
