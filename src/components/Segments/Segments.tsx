import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Tappable } from '../Button/Tappable';
import type { OneOfProps } from '../Chip/Chip';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: OneOfProps<Value>) {
  const styles = useStyles();
  return (
    <Row
      gap={0}
      align="stretch"
      role="tablist"
      aria-label={label}
      style={styles.track}
    >
      {options.map(option => {
        const chosen = option.value === value;
        const colour = chosen ? 'onBrand' : 'muted';
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Row gap={6} justify="center">
              {option.icon && (
                <Icon name={option.icon} size={16} colour={colour} />
              )}
              <Text variant="row" colour={colour} centred>
                {option.label}
              </Text>
            </Row>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: palette.sunken,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 6,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: palette.brand },
}));
