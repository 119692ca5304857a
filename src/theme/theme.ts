import kebabCase from 'lodash/kebabCase';
import mapKeys from 'lodash/mapKeys';
import { createContext, use } from 'react';
import { create, type TailwindFn } from 'twrnc';

import { COLORS, STATUS_COLORS, type Colors, type ColorScheme, type StatusColors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  statusColors: StatusColors;
  /** Knows each color by its kebab-case name, as in `bg-primary-container`. */
  tw: TailwindFn;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  const tw = create({ theme: { colors: mapKeys(colors, (_, name) => kebabCase(name)) } });
  return { scheme, colors, statusColors: STATUS_COLORS[scheme], tw };
}

/** Each scheme has its own `tw` instance, so that memoized styles change with the scheme. */
export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
