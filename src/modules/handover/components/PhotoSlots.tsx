import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { angles } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { RefusalCallout } from '@/components/Callout/Callout';
import { TwoAcross } from '@/components/Evidence/TwoAcross';
import { FieldError } from '@/components/Field/FieldFrame';
import { Column, Row } from '@/components/Layout/Layout';
import { Picture } from '@/components/Photo/Photo';
import {
  UploadBadge,
  UploadTile,
  useUpload,
} from '@/components/Photo/UploadTile';
import { Text } from '@/components/Text/Text';
import { radius } from '@/theme/metrics';
import type { InspectionPhotos } from '../hooks/useInspectionPhotos';

type ExtraProps = { uploadId: string; number: number; onRemove(): void };

function ExtraPhoto({ uploadId, number, onRemove }: ExtraProps) {
  const { t } = useTranslation('handover');
  const upload = useUpload(uploadId);
  return (
    <Row gap={12}>
      <Picture uri={upload?.uri ?? null} style={styles.thumbnail} />
      <Column gap={2} align="flex-start" grow>
        <Text variant="row">{t('photos.extra', { number })}</Text>
        <UploadBadge state={upload?.state ?? 'failed'} />
      </Column>
      <IconButton
        icon="trash-outline"
        colour="danger"
        label={t('photos.remove', { number })}
        onPress={onRemove}
      />
    </Row>
  );
}

type Props = { photos: InspectionPhotos; wasSubmitted: boolean };

export function PhotoSlots({ photos, wasSubmitted }: Props) {
  const { t } = useTranslation(['handover', 'common']);
  const isShort = wasSubmitted && photos.missing > 0;
  return (
    <Column gap={10}>
      <FieldError
        error={
          isShort ? t('photos.missing', { count: photos.missing }) : undefined
        }
      />
      <RefusalCallout refusal={photos.refusal} />
      <TwoAcross>
        {angles.map(angle => (
          <UploadTile
            key={angle}
            label={t(`common:angles.${angle}`)}
            uploadId={photos.angles[angle]}
            wrong={isShort}
            onPress={() => photos.take(angle)}
          />
        ))}
      </TwoAcross>
      {photos.extras.map((id, index) => (
        <ExtraPhoto
          key={id}
          uploadId={id}
          number={index + 1}
          onRemove={() => photos.removeExtra(id)}
        />
      ))}
      {photos.hasRoom && (
        <Button
          kind="quiet"
          small
          icon="add"
          label={t('photos.addExtra')}
          onPress={photos.addExtra}
        />
      )}
      {photos.sheet}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 54, borderRadius: radius.field },
});
