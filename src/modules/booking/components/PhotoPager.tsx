import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { clamp } from 'es-toolkit';
import { IconButton } from '@/components/Button/IconButton';
import { Row } from '@/components/Layout/Layout';
import { PublicPhoto } from '@/components/Photo/Photo';
import { Text } from '@/components/Text/Text';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

/** Fills a photo header. Its arrows do what a swipe does. */
export function PhotoPager({ photoUrls }: { photoUrls: string[] }) {
  const { t } = useTranslation('booking');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const pages = useRef<ScrollView>(null);
  const [shown, setShown] = useState(0);
  const total = photoUrls.length;
  const turn = (by: number) =>
    pages.current?.scrollTo({ x: (shown + by) * width });
  return (
    <>
      {/* The list has fetched this one, so it shows while the large one loads. */}
      <PublicPhoto photoUrl={photoUrls[0]} style={StyleSheet.absoluteFill} />
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setShown(
            clamp(
              Math.round(nativeEvent.contentOffset.x / width),
              0,
              total - 1,
            ),
          )
        }
      >
        {photoUrls.map((photoUrl, index) => (
          <PublicPhoto
            key={index}
            // Photos are fetched one ahead, not twenty at once.
            photoUrl={index <= shown + 1 ? photoUrl : null}
            size="large"
            label={t('photos.place', { place: index + 1, total })}
            style={[styles.page, index === 0 && styles.clear, { width }]}
          />
        ))}
      </ScrollView>
      {total > 1 && (
        <>
          <Row justify="space-between" style={styles.arrows}>
            <IconButton
              on="photo"
              icon="arrow-back"
              label={t('photos.previous')}
              disabled={shown === 0}
              onPress={() => turn(-1)}
            />
            <IconButton
              on="photo"
              icon="arrow-forward"
              label={t('photos.next')}
              disabled={shown === total - 1}
              onPress={() => turn(1)}
            />
          </Row>
          <View aria-hidden style={styles.counter}>
            <Text variant="metaStrong" colour="onBrand">
              {shown + 1}/{total}
            </Text>
          </View>
        </>
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  page: { height: '100%' },
  clear: { backgroundColor: 'transparent' },
  arrows: {
    position: 'absolute',
    top: '40%',
    left: 12,
    right: 12,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  counter: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    zIndex: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.chip,
    borderColor: palette.glassLine,
    backgroundColor: palette.scrim,
  },
}));
