import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useServices} from '@veduta/app/hooks/useServices';
import {INK_STYLES, useTheme, type InkColor} from '@veduta/app/theme';

/** While the calling screen has focus, the status bar follows `ink`, or the theme when there is no art under it. */
export function useStatusBarStyle(ink?: InkColor): void {
  const {system} = useServices();
  const {colorScheme} = useTheme();
  const themeInk = colorScheme === 'dark' ? 'white' : 'navy';
  const style = INK_STYLES[ink ?? themeInk].statusBar;
  useFocusEffect(useCallback(() => system.setStatusBarStyle(style), [system, style]));
}
