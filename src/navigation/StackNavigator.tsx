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
  /** Parts that outlive any screen, yet navigate. */
  children?: ReactNode;
};

export function StackNavigator({ screens, children }: Props) {
  const prefixes = useBackend().settings.linkPrefixes;
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={{ enabled: 'Tabs' in screens, prefixes, config: linkConfig }}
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
