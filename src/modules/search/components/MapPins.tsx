import { View } from 'react-native';
import { Text } from '@/components/Text/Text';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

export function PricePin({
  price,
  chosen,
}: {
  price: string;
  chosen: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.price, chosen && styles.filled]}>
      <Text
        variant="row"
        colour={chosen ? 'onBrand' : 'text'}
        numberOfLines={1}
      >
        {price}
      </Text>
    </View>
  );
}

export function ClusterPin({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.cluster, styles.filled]}>
      <Text variant="row" colour="onBrand" centred>
        {count}
      </Text>
    </View>
  );
}

export function CentreDot() {
  return <View style={useStyles().dot} />;
}

const useStyles = themedStyles(palette => ({
  price: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1.5,
    borderRadius: radius.round,
    borderColor: palette.brandText,
    backgroundColor: palette.surface,
  },
  cluster: {
    minWidth: 40,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 2.5,
    borderRadius: radius.round,
  },
  filled: { borderColor: palette.onBrand, backgroundColor: palette.brand },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: palette.onBrand,
    backgroundColor: palette.tones.underWay.ink,
  },
}));
