import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Refusal } from '@domain/refusal';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/theme';
import { Tappable } from '../Button/Tappable';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  /** Makes the whole callout a button. */
  onPress?(): unknown;
  children?: ReactNode;
};

/** A tinted box that says what is going on. */
export function Callout({
  tone = 'brand',
  icon = 'information-circle-outline',
  title,
  text,
  onPress,
  children,
}: Props) {
  const backgroundColor = usePalette().tones[tone].fill;
  const box = (
    <Row
      gap={10}
      align={onPress ? 'center' : 'flex-start'}
      style={[styles.box, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} />
      <Column gap={2} grow>
        {!!title && (
          <Text variant="row" tone={tone}>
            {title}
          </Text>
        )}
        {!!text && <Text tone={tone}>{text}</Text>}
        {children}
      </Column>
      {onPress && <Icon name="chevron-forward" size={16} tone={tone} />}
    </Row>
  );
  return onPress ? <Tappable onPress={() => onPress()}>{box}</Tappable> : box;
}

/** Why something was refused, kept on the page beside what was tried. */
export function RefusalCallout({
  refusal,
}: {
  refusal: Refusal | null | undefined;
}) {
  const format = useFormat();
  const text = refusal && format.refusal(refusal);
  useAnnouncement(text);
  return text ? (
    <View role="alert">
      <Callout tone="stopped" icon="alert-circle-outline" text={text} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  box: { padding: 12, borderRadius: radius.field },
});
