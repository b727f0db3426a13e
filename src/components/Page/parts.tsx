import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StatusBar,
  View,
  type ScrollView,
} from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { MeContext } from '@/hooks/useMe';
import { useOnline } from '@/store/hooks';
import { radius, sizes } from '@/theme/metrics';
import { themedStyles, useScheme } from '@/theme/theme';
import { IconButton, type IconButtonProps } from '../Button/IconButton';
import { FormScroll } from '../Field/FormScroll';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Footer } from './Footer';

export type PageProps = {
  title: string;
  /** A tab or the first screen of a stack, which has no way back. */
  root?: boolean;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a list: no padding, no scroll view. */
  bare?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export function BackButton({ on }: Pick<IconButtonProps, 'on'>) {
  const { t } = useTranslation();
  return (
    <IconButton
      on={on}
      icon="chevron-back"
      label={t('back')}
      onPress={useNavigation().goBack}
    />
  );
}

export function OfflineBanner({ rounded }: { rounded?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSignedIn = !!useContext(MeContext);
  return useOnline() ? null : (
    <Row
      role="status"
      justify="center"
      style={[styles.banner, rounded && styles.rounded]}
    >
      <Icon name="cloud-offline-outline" size={16} tone="waiting" />
      <Text variant="metaStrong" tone="waiting">
        {t(isSignedIn ? 'states.offlineBanner' : 'states.offline')}
      </Text>
    </Row>
  );
}

type ShellProps = Pick<PageProps, 'footer' | 'children'> & {
  darkTop?: boolean;
};

/** What every page shares: the status bar, room for the keyboard, the footer. */
export function PageShell({ darkTop, footer, children }: ShellProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  const isDark = useScheme() === 'dark' || darkTop;
  return (
    // Android no longer resizes an edge-to-edge window, so both systems pad.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which a footer has left room.
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={styles.page}
    >
      {useIsFocused() && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {children}
      {footer && <Footer inset={bottom}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

type BodyProps = Pick<
  PageProps,
  'bare' | 'footer' | 'scrollRef' | 'children'
> & { above?: ReactNode; onScroll?(offset: number): void };

export function PageBody({
  bare,
  footer,
  scrollRef,
  above,
  onScroll,
  children,
}: BodyProps) {
  const styles = useStyles();
  const inset = useBottomInset();
  const paddingBottom = 28 + (footer ? 0 : inset);
  return bare ? (
    <View style={styles.fill}>{children}</View>
  ) : (
    <FormScroll
      ref={scrollRef}
      tabIndex={0}
      onScroll={onScroll}
      style={styles.fill}
      contentContainerStyle={styles.scrolled}
    >
      {above}
      <Column gap={20} style={[styles.content, { paddingBottom }]}>
        {children}
      </Column>
    </FormScroll>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: 16 },
  banner: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
    backgroundColor: palette.tones.waiting.fill,
  },
  rounded: { marginHorizontal: sizes.gutter, borderRadius: radius.field },
}));
