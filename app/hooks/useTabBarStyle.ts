import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {HEIGHTS} from '@veduta/app/theme';

/** The labels may reach this far into the home bar's inset, as the system's own tab bar does. */
const INSET_OVERLAP = 5;

export function useTabBarStyle(): {height: number; paddingBottom: number} {
  const paddingBottom = Math.max(0, useSafeAreaInsets().bottom - INSET_OVERLAP);
  return useMemo(() => ({height: HEIGHTS.tabBar + INSET_OVERLAP + paddingBottom, paddingBottom}), [paddingBottom]);
}
