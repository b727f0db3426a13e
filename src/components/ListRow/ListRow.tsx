import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { Tappable } from '../Button/Tappable';
import { Icon, IconCircle, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export type ListRowProps = {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  aside?: ReactNode;
  onPress?(): unknown;
};

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  aside,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap={12} style={styles.row}>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} size={36} />)}
      <Column gap={1} grow>
        <Text variant="row">{title}</Text>
        {!!detail && (
          <Text variant="meta" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
      {aside}
      {onPress && <Icon name="chevron-forward" size={16} colour="muted" />}
    </Row>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()}>{content}</Tappable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10 },
});
