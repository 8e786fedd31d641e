import {createContext, useContext} from 'react';

import {COLORS, type Colors, type ColorScheme} from '@veduta/app/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): {colorScheme: ColorScheme; colors: Colors} {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, colors: COLORS[colorScheme]};
}
