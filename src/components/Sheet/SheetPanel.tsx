import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable } from 'react-native';
import Animated, { useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { IconButton } from '../Button/IconButton';
import { FormScroll } from '../Field/FormScroll';
import { Row } from '../Layout/Layout';
import { Footer } from '../Page/Footer';
import { Text } from '../Text/Text';

export type SheetProps = {
  title: string;
  onClose(): void;
  /** Keeps its height while its content changes. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** What a sheet draws: a scrim over the whole screen, and its rising panel. */
export function SheetPanel({
  title,
  onClose,
  tall,
  footer,
  isCovered,
  children,
}: SheetProps & { isCovered?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const translateY = useSharedValue(320);
  useEffect(() => {
    translateY.set(withSpring(0, { duration: 250, dampingRatio: 1 }));
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      onAccessibilityEscape={onClose}
      style={[styles.screen, { paddingTop: top + 24 }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <Animated.View
        style={[
          styles.sheet,
          tall && styles.tall,
          { paddingBottom: bottom, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="section" grow>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Row>
        <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
        {footer && <Footer>{footer}</Footer>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  tall: { flexGrow: 1 },
  header: {
    paddingLeft: sizes.gutter,
    paddingRight: 10,
    paddingTop: 14,
    paddingBottom: 4,
  },
  body: {
    paddingHorizontal: sizes.gutter,
    paddingTop: 4,
    paddingBottom: 16,
    gap: 16,
  },
}));
