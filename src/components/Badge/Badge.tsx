import { StyleSheet } from 'react-native';
import { radius } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'brand', icon }: Props) {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="metaStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.chip,
  },
});
