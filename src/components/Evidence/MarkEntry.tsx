import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { DamageMark } from '@domain/records/claims';
import { useFormat } from '@/hooks/useFormat';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { useAngleName, type Shot } from './shots';
import { ShotTile } from './ShotTile';

type Props = {
  mark: DamageMark;
  zone: string;
  renderPhoto: Shot['draw'];
  children?: ReactNode;
};

export function MarkEntry({ mark, zone, renderPhoto, children }: Props) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const where = useAngleName()(mark.angle);
  const caption = t('damage.marked', {
    date: format.time(mark.from, zone, 'fullDate'),
  });
  const label = t('damage.photo', { where });
  return (
    <Column gap={10} style={styles.row}>
      <Row gap={12} align="flex-start">
        <Column gap={2} grow>
          <Text variant="row">{where}</Text>
          <Text>{mark.note}</Text>
          <Text variant="meta" colour="muted">
            {caption}
          </Text>
        </Column>
        {!!mark.photoUrl && (
          <ShotTile
            shot={{ label, caption, draw: renderPhoto }}
            style={styles.photo}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  photo: { width: 84 },
});
