import {createContext, useContext} from 'react';

import {SCHEME_COLORS, type Colors, type ColorScheme} from '@veduta/app/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): {colorScheme: ColorScheme; colors: Colors} {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, colors: SCHEME_COLORS[colorScheme]};
}
