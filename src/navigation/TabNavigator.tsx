import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shortCount } from '@/components/Badge/CountBadge';
import { Icon } from '@/components/Icon/Icon';
import { useRole } from '@/hooks/useMe';
import { ProfileScreen } from '@/modules/account/screens/ProfileScreen';
import { HostingScreen } from '@/modules/hosting/screens/HostingScreen';
import { useUnreadMessages } from '@/modules/messages/hooks/useUnreadMessages';
import { ThreadsScreen } from '@/modules/messages/screens/ThreadsScreen';
import { HomeScreen } from '@/modules/search/screens/HomeScreen';
import { TripsScreen } from '@/modules/trips/screens/TripsScreen';
import { fonts, sizes } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** The bar keeps its height, so its labels follow the text size only so far. */
const MOST_LABEL_SCALE = 1.25;

const iconOf = (
  name: 'car-sport' | 'key' | 'calendar' | 'chatbubbles' | 'person',
) =>
  function TabIcon({ focused }: { focused: boolean }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        size={23}
        colour={focused ? 'brandText' : 'muted'}
      />
    );
  };

const icons = {
  Home: iconOf('car-sport'),
  Hosting: iconOf('key'),
  Trips: iconOf('calendar'),
  Messages: iconOf('chatbubbles'),
  Profile: iconOf('person'),
};

function useUnreadBadge() {
  const { t } = useTranslation('messages');
  const count = useUnreadMessages();
  const shown = shortCount(count);
  return (
    count > 0 && {
      tabBarBadge: shown,
      tabBarBadgeStyle: { fontSize: 11, fontFamily: fonts.semibold },
      tabBarAccessibilityLabel: t('unreadTab', { shown }),
    }
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [role] = useRole();
  const labelScale = Math.min(
    useWindowDimensions().fontScale,
    MOST_LABEL_SCALE,
  );
  const unreadBadge = useUnreadBadge();
  const animation = useReducedMotion() ? 'none' : 'shift';
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        animation,
        tabBarIcon: icons[route.name],
        tabBarActiveTintColor: palette.brandText,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontSize: 11 * labelScale,
          lineHeight: 15 * labelScale,
          fontFamily: fonts.semibold,
        },
        tabBarStyle: { height: sizes.tabBar + bottom },
      })}
    >
      {role === 'renter' ? (
        <Tabs.Screen
          name="Home"
          component={HomeScreen}
          options={{ title: t('tabs.home') }}
        />
      ) : (
        <Tabs.Screen
          name="Hosting"
          component={HostingScreen}
          options={{ title: t('tabs.hosting') }}
        />
      )}
      <Tabs.Screen
        name="Trips"
        component={TripsScreen}
        options={{ title: t('tabs.trips') }}
      />
      <Tabs.Screen
        name="Messages"
        component={ThreadsScreen}
        options={{ title: t('tabs.messages'), ...unreadBadge }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('tabs.profile') }}
      />
    </Tabs.Navigator>
  );
}
