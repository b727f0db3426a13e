import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, sizes } from '@/theme/metrics';
import type { Colour } from '@/theme/palettes';
import { themedStyles, usePalette } from '@/theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Tappable } from './Tappable';

const inks = {
  primary: 'onBrand',
  outline: 'brandText',
  danger: 'danger',
  quiet: 'brandText',
  /** For a green page. */
  white: 'brand',
  quietWhite: 'onBrand',
} satisfies Record<string, Colour>;

export type ButtonProps = {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof inks;
  icon?: IconName;
  /** In place of the icon: another company's mark. */
  leading?: ReactNode;
  small?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, where the label alone would not say which one this is. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const { label, kind = 'primary', icon, small, busy, disabled } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Tappable
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        styles[kind],
        small && styles.small,
        props.grow && styles.grow,
        disabled && styles.disabled,
        props.style,
      ]}
    >
      <Row justify="center" style={busy && styles.unseen}>
        {props.leading}
        {icon && (
          <Icon name={icon} size={small ? 17 : 20} colour={inks[kind]} />
        )}
        <Text variant={small ? 'row' : 'heading'} colour={inks[kind]} centred>
          {label}
        </Text>
      </Row>
      {busy && (
        <ActivityIndicator
          aria-label={t('states.loading')}
          color={palette[inks[kind]]}
          style={styles.spinner}
        />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radius.card,
  },
  small: {
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  grow: { flex: 1, paddingHorizontal: 8 },
  primary: { backgroundColor: palette.brand },
  outline: { borderWidth: 1.5, borderColor: palette.brandText },
  danger: { borderWidth: 1.5, borderColor: palette.danger },
  quiet: {},
  white: { backgroundColor: palette.onBrand },
  quietWhite: {},
  disabled: { opacity: 0.45 },
  unseen: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0 },
}));
