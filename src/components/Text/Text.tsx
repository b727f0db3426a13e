import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typeScale } from '@/theme/metrics';
import type { Colour, Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  /** The ink for text on that tone's fill. */
  tone?: Tone;
  centred?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
};

export function Text({
  variant = 'body',
  colour = 'text',
  tone,
  centred,
  grow,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const color = tone ? palette.tones[tone].ink : palette[colour];
  return (
    <NativeText
      // Headlines are large already, and would otherwise break mid-word.
      maxFontSizeMultiplier={typeScale[variant].fontSize > 20 ? 1.3 : 2}
      // On a phone only a View reads aria-live.
      accessibilityLiveRegion={
        rest['aria-live'] === 'polite' ? 'polite' : undefined
      }
      style={[
        styles.text,
        typeScale[variant],
        { color },
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
