import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/theme/metrics';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that takes a tap: big enough for a thumb, and it shows the press. */
export function Tappable({ style, role = 'button', ...rest }: Props) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
