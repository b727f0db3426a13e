import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

const MOST_OF_SCREEN = 0.6;

type Props = { inset?: number; children: ReactNode };

/** Pinned under a page or a sheet. In very large text it scrolls, button in view. */
export function Footer({ inset, children }: Props) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * MOST_OF_SCREEN;
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() =>
        scroller.current?.scrollToEnd({ animated: false })
      }
      style={[styles.footer, { maxHeight, marginBottom: inset }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  content: { gap: 10, paddingHorizontal: sizes.gutter, paddingVertical: 14 },
}));
