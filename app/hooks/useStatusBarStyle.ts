import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {RootNavigation} from '@veduta/app/routes';
import {OVERLAY_STYLES, useTheme, type OverlayColor} from '@veduta/app/theme';

/** While the calling screen has focus, the status bar follows `overlay`, or the theme when there is no art under it. */
export function useStatusBarStyle(overlay?: OverlayColor): void {
  const navigation = useNavigation<RootNavigation>();
  const {colorScheme} = useTheme();
  const themeOverlay = colorScheme === 'dark' ? 'white' : 'navy';
  const statusBarStyle = OVERLAY_STYLES[overlay ?? themeOverlay].statusBar;
  // iOS 27 takes the style only from a view controller, which is a screen of the root stack. For a tab, that is its parent.
  useFocusEffect(useCallback(() => (navigation.getParent() ?? navigation).setOptions({statusBarStyle}), [navigation, statusBarStyle]));
}
