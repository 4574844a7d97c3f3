import { useColorScheme } from 'react-native';
import { preferences } from '../store/preferences.store';
import { ACCENTS, PALETTES, type Accent, type Palette, type Scheme } from './tokens';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  accent(name: Accent): string;
}

const themeFor = (scheme: Scheme): Theme => ({
  scheme,
  colors: PALETTES[scheme],
  accent: (name) => ACCENTS[name][scheme],
});
const THEMES = { light: themeFor('light'), dark: themeFor('dark') };

/** For colours that a class name cannot carry, such as an icon's. */
export function useTheme(): Theme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[preferences.useValue((chosen) => chosen.scheme) ?? system];
}
