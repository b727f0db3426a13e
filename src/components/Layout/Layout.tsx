import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

type Props = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
};

export function Column({
  gap = 12,
  align,
  justify,
  grow,
  style,
  ...rest
}: Props) {
  // Not `gap`, which in a browser would override a style's `rowGap`.
  const layout = {
    rowGap: gap,
    columnGap: gap,
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
