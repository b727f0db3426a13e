import { View } from 'react-native';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Icon, type IconName } from '../Icon/Icon';

/** Marks one spot on a map. It is round because a map centres it on the point. */
export function PlacePin({ icon = 'car-sport' }: { icon?: IconName }) {
  return (
    <View style={useStyles().pin}>
      <Icon name={icon} size={18} colour="onBrand" />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pin: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: palette.onBrand,
    backgroundColor: palette.brand,
  },
}));
