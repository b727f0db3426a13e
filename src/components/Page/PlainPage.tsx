import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme/metrics';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import {
  BackButton,
  OfflineBanner,
  PageBody,
  PageShell,
  type PageProps,
} from './parts';

/** A large left title on a tab; elsewhere a chevron and a title. */
export function PlainPage({ title, root, actions, ...body }: PageProps) {
  const { top } = useSafeAreaInsets();
  return (
    <PageShell footer={body.footer}>
      <Row
        gap={2}
        style={[styles.header, root && styles.rootHeader, { marginTop: top }]}
      >
        {!root && <BackButton />}
        <Text
          role="heading"
          variant={root ? 'title' : 'section'}
          numberOfLines={2}
          grow
        >
          {title}
        </Text>
        {actions}
      </Row>
      <OfflineBanner />
      <PageBody {...body} />
    </PageShell>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingLeft: 6,
    paddingRight: 10,
    paddingVertical: 4,
  },
  rootHeader: { paddingLeft: sizes.gutter, paddingTop: 8 },
});
