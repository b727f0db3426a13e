import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  type IconButtonProps,
} from '@/components/Button/IconButton';

export function MessageHost({
  bookingId,
  on,
}: { bookingId: string } & Pick<IconButtonProps, 'on'>) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return (
    <IconButton
      on={on}
      icon="chatbubble-outline"
      label={t('detail.message.host')}
      onPress={() => navigation.navigate('Thread', { bookingId })}
    />
  );
}
