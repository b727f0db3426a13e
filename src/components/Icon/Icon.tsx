import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/metrics';
import type { Colour, Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; tone?: Tone };

/** Decoration: what it stands for is said by the text or label beside it. */
export function Icon({
  name,
  size = 20,
  colour = 'text',
  tone,
}: Props & { colour?: Colour }) {
  const palette = usePalette();
  const color = tone ? palette.tones[tone].ink : palette[colour];
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

export function IconCircle({ name, size = 40, tone = 'brand' }: Props) {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
