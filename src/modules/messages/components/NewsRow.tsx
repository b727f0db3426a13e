import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/Button/Tappable';
import { Column, Row } from '@/components/Layout/Layout';

type Props = {
  picture: ReactNode;
  /** The lines above the summary. */
  children: ReactNode;
  summary: ReactNode;
  unread: { label: string; mark: ReactNode } | false;
  onPress(): void;
};

/** A row of the inbox or of the list of threads. */
export function NewsRow({
  picture,
  children,
  summary,
  unread,
  onPress,
}: Props) {
  return (
    <Tappable onPress={onPress}>
      <Row gap={12} align="flex-start" style={styles.row}>
        {picture}
        <Column gap={2} grow>
          {children}
          <Row align="flex-start">
            {summary}
            {unread && (
              <View accessible role="img" aria-label={unread.label}>
                {unread.mark}
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 } });
