import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useBackend } from '@/providers/outside';
import { fonts } from '@/theme/metrics';
import { usePalette, useScheme } from '@/theme/theme';
import { linkConfig } from './linking';
import type { Routes, Screens } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const face = (fontFamily: string) =>
  ({ fontFamily, fontWeight: 'normal' } as const);

function useNavigationTheme() {
  const { brandText, page, text, line, count } = usePalette();
  return {
    ...(useScheme() === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: brandText,
      background: page,
      card: page,
      text,
      border: line,
      notification: count,
    },
    fonts: {
      regular: face(fonts.regular),
      medium: face(fonts.medium),
      bold: face(fonts.semibold),
      heavy: face(fonts.bold),
    },
  };
}

type Props = {
  /** The first is where the stack starts. */
  screens: Screens;
  /** Gives the link to start at. Without it, the stack starts at its first screen. */
  openingLink?: (() => string | Promise<string | null>) | null;
  /** Parts that outlive any screen, yet navigate. */
  children?: ReactNode;
};

export function StackNavigator({ screens, openingLink, children }: Props) {
  const prefixes = useBackend().settings.linkPrefixes;
  const routes = Object.keys(screens)
    .slice(0, 1)
    .map(name => ({ name }));
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={openingLink ? undefined : { routes }}
      linking={{
        enabled: 'Tabs' in screens,
        prefixes,
        config: linkConfig,
        getInitialURL: () => openingLink?.(),
      }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
