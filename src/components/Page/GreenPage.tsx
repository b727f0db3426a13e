import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Gradient } from '../Gradient/Gradient';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import {
  BackButton,
  OfflineBanner,
  PageBody,
  PageShell,
  type PageProps,
} from './parts';

type Props = Omit<PageProps, 'title'> & {
  title?: string;
  /** Drawn on the green under the title. It scrolls away with the page. */
  hero?: ReactNode;
};

/** Green through the status bar, with the page rising over it. */
export function GreenPage({ title, root, actions, hero, ...body }: Props) {
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  const rise = (
    <>
      <View style={styles.green}>
        {hero && (
          <>
            <Gradient kind="brand" />
            <View style={styles.hero}>{hero}</View>
          </>
        )}
        <View style={styles.lip} />
      </View>
      <OfflineBanner rounded />
    </>
  );
  return (
    <PageShell darkTop footer={body.footer}>
      <View style={[styles.green, { paddingTop: top }]}>
        {title !== undefined && (
          <Row gap={0} style={styles.header}>
            <View style={styles.side}>
              {!root && <BackButton on="green" />}
            </View>
            <Text
              role="heading"
              variant="section"
              colour="onBrand"
              numberOfLines={2}
              centred
              grow
            >
              {title}
            </Text>
            <Row gap={0} style={styles.side}>
              {actions}
            </Row>
          </Row>
        )}
      </View>
      {body.bare && rise}
      <PageBody {...body} above={rise} />
    </PageShell>
  );
}

const useStyles = themedStyles(palette => ({
  green: { backgroundColor: palette.brand, overflow: 'hidden' },
  header: { minHeight: 64, paddingHorizontal: 14, paddingVertical: 4 },
  side: { minWidth: sizes.touch },
  hero: { paddingHorizontal: sizes.gutter, paddingTop: 12, paddingBottom: 24 },
  lip: {
    height: 2 * radius.page,
    marginBottom: -radius.page - 6,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
    backgroundColor: palette.page,
  },
}));
