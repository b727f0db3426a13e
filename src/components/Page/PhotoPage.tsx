import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme/metrics';
import { SchemeContext, themedStyles } from '@/theme/theme';
import { Gradient } from '../Gradient/Gradient';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import {
  BackButton,
  OfflineBanner,
  PageBody,
  PageShell,
  type PageProps,
} from './parts';

type Props = Omit<PageProps, 'root' | 'bare'> & {
  /** Fills the header: one photo, or a pager of them. */
  picture: ReactNode;
  height?: number;
  badge?: ReactNode;
  subtitle?: string;
};

const BAR_HEIGHT = 56;
const LONG_TITLE = 28;
const MOST_OF_SCREEN = 0.42;

/** A darkened photo with the title on it, which gives way to a green bar. */
export function PhotoPage({
  title,
  subtitle,
  badge,
  picture,
  height: wanted = 300,
  actions,
  ...body
}: Props) {
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  const [scrolledPast, setScrolledPast] = useState(false);
  const [captionHeight, setCaptionHeight] = useState(0);
  const room = useWindowDimensions().height * MOST_OF_SCREEN;
  const height = Math.max(Math.min(wanted, room), captionHeight);
  const header = (
    <>
      <View style={[styles.photo, { height: height + top }]}>
        {/* A photo that is slow or gone still needs a dark ground. */}
        <SchemeContext value="dark">{picture}</SchemeContext>
        <Gradient kind="darkTop" style={styles.darkTop} />
        <Column
          gap={4}
          align="flex-start"
          onLayout={event => setCaptionHeight(event.nativeEvent.layout.height)}
          style={styles.caption}
        >
          <Gradient kind="darkBottom" />
          {badge}
          <Text
            role="heading"
            variant={title.length > LONG_TITLE ? 'section' : 'total'}
            colour="onBrand"
            numberOfLines={3}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text colour="onBrand" numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
        </Column>
      </View>
      <OfflineBanner />
    </>
  );
  return (
    <PageShell darkTop footer={body.footer}>
      <Row
        gap={4}
        style={[
          styles.bar,
          scrolledPast && styles.solid,
          { paddingTop: top, minHeight: top + BAR_HEIGHT },
        ]}
      >
        <BackButton on="photo" />
        <Text
          aria-hidden
          variant="heading"
          colour="onBrand"
          numberOfLines={1}
          grow
          style={styles.barTitle}
        >
          {scrolledPast ? title : ''}
        </Text>
        {actions}
      </Row>
      <PageBody
        {...body}
        above={header}
        onScroll={offset => setScrolledPast(offset > height - 2.5 * BAR_HEIGHT)}
      />
    </PageShell>
  );
}

const useStyles = themedStyles(palette => ({
  photo: { backgroundColor: palette.shade, overflow: 'hidden' },
  darkTop: { bottom: '70%' },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: sizes.gutter,
    paddingTop: BAR_HEIGHT,
    paddingBottom: 16,
    pointerEvents: 'none',
  },
  // Clear of a pager's counter.
  subtitle: { marginRight: 44 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  barTitle: { marginLeft: 4 },
  solid: { backgroundColor: palette.brand, pointerEvents: 'auto' },
}));
