import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Gradient } from '../Gradient/Gradient';
import { Icon, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = {
  icon: IconName;
  title: string;
  text: string;
  footer?: ReactNode;
};

/** All green, with one thing to say. It needs no navigator around it. */
export function SplashPage({ icon, title, text, footer }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      style={[styles.page, { paddingTop: top, paddingBottom: bottom + 24 }]}
    >
      <StatusBar barStyle="light-content" />
      <Gradient kind="brand" />
      <ScrollView contentContainerStyle={styles.centre}>
        <View style={styles.circle}>
          <Icon name={icon} size={52} colour="onBrand" />
        </View>
        <Text role="heading" variant="welcome" colour="onBrand" centred>
          {title}
        </Text>
        <Text variant="field" colour="onBrandMuted" centred>
          {text}
        </Text>
      </ScrollView>
      <Column>{footer}</Column>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, paddingHorizontal: 24, backgroundColor: palette.brand },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingVertical: 24,
  },
  circle: {
    width: 112,
    height: 112,
    marginBottom: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.glass,
  },
}));
