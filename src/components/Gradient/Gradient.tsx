import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Colour } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';

/** Each is its stops from top to bottom, as a colour and an opacity. */
const gradients = {
  brand: [
    ['brand', 1],
    ['brandDeep', 1],
  ],
  darkTop: [
    ['shade', 0.55],
    ['shade', 0],
  ],
  darkBottom: [
    ['shade', 0],
    ['shade', 0.55],
    ['shade', 0.85],
  ],
} satisfies Record<string, [Colour, number][]>;

type Props = { kind: keyof typeof gradients; style?: StyleProp<ViewStyle> };

/** Fills its parent, behind what follows it. */
export function Gradient({ kind, style }: Props) {
  const id = useId().replace(/\W/g, '');
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.fill, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {gradients[kind].map(([colour, opacity], index, stops) => (
              <Stop
                key={index}
                offset={index / (stops.length - 1)}
                stopColor={palette[colour]}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
