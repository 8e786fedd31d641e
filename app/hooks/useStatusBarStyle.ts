import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {RootNavigation} from '@veduta/app/routes';
import {INK_STYLES, useTheme, type InkColor} from '@veduta/app/theme';

/** While the calling screen has focus, the status bar follows `ink`, or the theme when there is no art under it. */
export function useStatusBarStyle(ink?: InkColor): void {
  const navigation = useNavigation<RootNavigation>();
  const {colorScheme} = useTheme();
  const themeInk = colorScheme === 'dark' ? 'white' : 'navy';
  const statusBarStyle = INK_STYLES[ink ?? themeInk].statusBar;
  // iOS 27 takes the style only from a view controller, which is a screen of the root stack. For a tab, that is its parent.
  useFocusEffect(useCallback(() => (navigation.getParent() ?? navigation).setOptions({statusBarStyle}), [navigation, statusBarStyle]));
}
