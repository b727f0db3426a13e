import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({ children, style }: Props) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of rows with a rule between them. */
export function RuledCard({ children, style }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={[styles.row, index > 0 && styles.ruled]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    borderWidth: 1,
    borderRadius: radius.large,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  padded: { padding: 16, gap: 12 },
  row: { paddingHorizontal: 16 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
}));
