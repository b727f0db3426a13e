import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button/Button';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

export function MapButton({ style }: Pick<ButtonProps, 'style'>) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <Button
      small
      icon="map-outline"
      label={t('home.map')}
      onPress={() => navigation.navigate('CarMap')}
      style={[useStyles().pill, style]}
    />
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    paddingHorizontal: 20,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.glassLine,
  },
}));
