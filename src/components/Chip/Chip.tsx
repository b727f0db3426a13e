import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Tappable } from '../Button/Tappable';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export type Option<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  /** What else finds it in a search. */
  otherNames?: string[];
};

type ChipProps = {
  label: string;
  icon?: IconName;
  chosen: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
};

export function Chip({
  label,
  icon,
  chosen,
  onPress,
  role = 'checkbox',
}: ChipProps) {
  const styles = useStyles();
  const colour = chosen ? 'brandText' : 'text';
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap={6}
        justify="center"
        style={[styles.chip, chosen && styles.chosen]}
      >
        {icon && <Icon name={icon} size={16} colour={colour} />}
        <Text variant="row" colour={colour}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

export type OneOfProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

/** Chips of which one is chosen. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: OneOfProps<Value>) {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  group: { rowGap: 2 },
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radius.chip,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  chosen: {
    borderColor: palette.brandText,
    backgroundColor: palette.brandTint,
  },
}));
