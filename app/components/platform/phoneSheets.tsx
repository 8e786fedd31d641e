import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {Platform} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import type {SheetKind} from '@veduta/app/routes';

const ANDROID_SHEET_RADIUS = 28;

/** Android shows a page sheet over the whole screen, and its back gesture dismisses it. */
export const PHONE_SHEET_OPTIONS: Record<SheetKind, NativeStackNavigationOptions> = {
  page: {presentation: 'pageSheet', animation: Platform.select({android: 'slide_from_bottom'})},
  fitted: {presentation: 'formSheet', sheetAllowedDetents: 'fitToContents', sheetGrabberVisible: true, sheetCornerRadius: Platform.select({android: ANDROID_SHEET_RADIUS})},
};

export interface ScreenFrameProps {
  sheetKind: SheetKind | null;
  options: NativeStackNavigationOptions;
  children: ReactNode;
}

/** Removes the top inset of a sheet that starts below the status bar. */
export function PhoneScreenFrame({sheetKind, children}: ScreenFrameProps): ReactElement {
  const windowInsets = useSafeAreaInsets();
  const isBelowStatusBar = Platform.OS === 'android' ? sheetKind === 'fitted' : sheetKind !== null;
  const insets = useMemo(() => (isBelowStatusBar ? {...windowInsets, top: 0} : windowInsets), [isBelowStatusBar, windowInsets]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
