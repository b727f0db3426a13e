import { View } from 'react-native';
import { radius } from '@/theme/metrics';
import type { Colour } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';
import { CountBadge, shortCount } from '../Badge/CountBadge';
import { Icon, type IconName } from '../Icon/Icon';
import { Tappable } from './Tappable';

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** What it sits on. */
  on?: 'page' | 'tint' | 'green' | 'photo';
  colour?: Colour;
  count?: number;
  disabled?: boolean;
};

const inks = {
  page: 'text',
  tint: 'brandText',
  green: 'onBrand',
  photo: 'onBrand',
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  on = 'page',
  colour,
  count = 0,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={count > 0 ? `${label}, ${shortCount(count)}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.circle, styles[on]]}>
        <Icon
          name={icon}
          size={on === 'page' ? 22 : 20}
          colour={colour ?? inks[on]}
        />
      </View>
      <CountBadge count={count} style={styles.count} />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  target: { alignItems: 'center' },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  page: {},
  tint: { backgroundColor: palette.brandTint },
  green: { backgroundColor: palette.glass },
  photo: { backgroundColor: palette.scrim },
  disabled: { opacity: 0.35 },
  count: { position: 'absolute', top: 0, right: 0 },
}));
