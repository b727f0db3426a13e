import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Text } from '../Text/Text';

export const shortCount = (count: number) => (count > 9 ? '9+' : String(count));

export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  return (
    count > 0 && (
      <View style={[styles.badge, style]}>
        <Text
          variant="metaStrong"
          colour="onBrand"
          maxFontSizeMultiplier={1.2}
          centred
        >
          {shortCount(count)}
        </Text>
      </View>
    )
  );
}

const useStyles = themedStyles(palette => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    borderRadius: radius.round,
    backgroundColor: palette.count,
  },
}));
