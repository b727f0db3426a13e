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
  /** A badge or a value, which goes under the words when they need the room. */
  tag?: ReactNode;
  aside?: ReactNode;
  onPress?(): unknown;
};

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  tag,
  aside,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap={12} style={styles.row}>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} size={36} />)}
      <Row wrap grow justify="space-between" style={styles.middle}>
        <Column gap={1} style={styles.words}>
          <Text variant="row">{title}</Text>
          {!!detail && (
            <Text variant="meta" colour="muted">
              {detail}
            </Text>
          )}
        </Column>
        {tag}
      </Row>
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
  middle: { columnGap: 12, rowGap: 2 },
  words: { maxWidth: '100%' },
});
