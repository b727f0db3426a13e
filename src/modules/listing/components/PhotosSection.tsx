import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@domain/limits';
import { Tappable } from '@/components/Button/Tappable';
import { FieldError } from '@/components/Field/FieldFrame';
import { IconCircle } from '@/components/Icon/Icon';
import { Row } from '@/components/Layout/Layout';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { useListingPhotos } from '../hooks/useListingPhotos';
import { FieldSpot } from './ListingFields';
import { ListingPhotoSheet } from './ListingPhotoSheet';
import { ListingPhotoTile } from './ListingPhotoTile';

export function PhotosSection() {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  const { photos, error, pickerSheet, add, move, remove } = useListingPhotos();
  const [openIndex, setOpenIndex] = useState(-1);
  const open = photos[openIndex];
  const count = photos.length;
  const most = limits.listingPhotos;
  return (
    <FieldSpot name="photos">
      <Section
        icon="images-outline"
        title={t('photos.title')}
        aside={
          <Text colour="muted">
            {t('photos.tally', { taken: count, most })}
          </Text>
        }
      >
        <Row wrap gap={0} style={styles.grid}>
          {photos.map((photo, index) => (
            <View
              key={photo.id}
              style={[styles.cell, index === 0 && styles.wide]}
            >
              <ListingPhotoTile
                photo={photo}
                index={index}
                onPress={() => setOpenIndex(index)}
              />
            </View>
          ))}
          {count < most && (
            <View style={[styles.cell, count === 0 && styles.wide]}>
              <Tappable
                aria-label={count > 0 ? t('photos.add') : undefined}
                onPress={add}
                style={[styles.add, !!error && count === 0 && styles.wrong]}
              >
                <IconCircle name={count === 0 ? 'camera-outline' : 'add'} />
                {count === 0 && (
                  <>
                    <Text variant="heading">{t('photos.add')}</Text>
                    <Text variant="meta" colour="muted" centred>
                      {t('photos.advice')}
                    </Text>
                  </>
                )}
              </Tappable>
            </View>
          )}
        </Row>
        <FieldError error={error} />
        {count > 0 && (
          <Text variant="meta" colour="muted">
            {t('photos.hint')}
          </Text>
        )}
      </Section>
      {pickerSheet}
      {open && (
        <ListingPhotoSheet
          photo={open}
          index={openIndex}
          count={count}
          onMove={to => {
            move(openIndex, to);
            setOpenIndex(to);
          }}
          onRemove={() => {
            remove(open);
            setOpenIndex(-1);
          }}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </FieldSpot>
  );
}

const useStyles = themedStyles(palette => ({
  grid: { margin: -4 },
  cell: { width: '33.3%', aspectRatio: 5 / 4, padding: 4 },
  wide: { width: '100%', aspectRatio: 16 / 9 },
  add: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 16,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: palette.fieldLine,
  },
  wrong: { borderColor: palette.danger },
}));
