import { View } from 'react-native';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Tappable } from '../Button/Tappable';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { Text } from '../Text/Text';

type State = {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
};

const flipping = ({ value, onChange, disabled }: State) => ({
  'aria-checked': value,
  disabled,
  onPress: () => onChange(!value),
});

function Track({ value, disabled }: State) {
  const styles = useStyles();
  return (
    <View
      style={[styles.track, value && styles.on, disabled && styles.disabled]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

export function Toggle({ label, ...state }: State & { label: string }) {
  return (
    <Tappable role="switch" aria-label={label} {...flipping(state)}>
      <Track {...state} />
    </Tappable>
  );
}

/** The whole row is the switch. */
export function ToggleRow({
  title,
  detail,
  icon,
  ...state
}: State & Pick<ListRowProps, 'title' | 'detail' | 'icon'>) {
  return (
    <Tappable
      role="switch"
      aria-label={title}
      accessibilityHint={detail}
      {...flipping(state)}
    >
      <ListRow
        title={title}
        detail={detail}
        icon={icon}
        aside={<Track {...state} />}
      />
    </Tappable>
  );
}

export function Checkbox({ label, ...state }: State & { label: string }) {
  return (
    <Tappable role="checkbox" {...flipping(state)}>
      <Row gap={10}>
        <Icon
          name={state.value ? 'checkbox' : 'square-outline'}
          size={24}
          colour={state.value ? 'brandText' : 'muted'}
        />
        <Text>{label}</Text>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: palette.fieldLine,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.brand },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: palette.onBrand,
  },
}));
