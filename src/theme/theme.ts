import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { memoize } from 'es-toolkit';
import { palettes, type Palette } from './palettes';

export const SchemeContext = createContext<keyof typeof palettes>('light');

export const useScheme = () => useContext(SchemeContext);

export const usePalette = () => palettes[useScheme()];

/** Declares a style sheet that follows the theme; gives the hook that reads it. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet & StyleSheet.NamedStyles<Sheet>,
) {
  const sheetFor = memoize((palette: Palette) =>
    StyleSheet.create<Sheet>(build(palette)),
  );
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
