import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { memoEach } from '@/lib/memo';

import { type Colors, palettes, type Scheme, space } from './tokens';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** The screen's side margin, and a card's padding. */
  gutter: number;
  /** Text is so large for the screen that what stood side by side is stacked. */
  isCramped: boolean;
  reducesMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  gutter: space.lg,
  isCramped: false,
  reducesMotion: false,
});

export const useTheme = (): Theme => use(ThemeContext);

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheetFor = memoEach((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
