import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useLanguageChoice } from '@/hooks/useFormat';
import { translatorFor } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { SchemeContext } from '@/theme/theme';
import { useDevice } from './outside';

/** The theme and the language: the saved choice, or else the phone's. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const theme = useAppSelector(state => state.preferences.theme);
  const device = useDevice();
  useEffect(() => device.setTheme(theme), [device, theme]);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = useLanguageChoice();
  const i18n = useMemo(() => translatorFor(language), [language]);
  return (
    <SchemeContext value={theme === 'system' ? system : theme}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </SchemeContext>
  );
}
