import type {RouteProp} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {type ReactElement, useCallback} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {usePlatformControls} from '@veduta/app/components/platform/platformControls';
import {type RootNavigation, type RootParams, SHEET_KINDS, type SheetKind} from '@veduta/app/routes';
import {useTheme} from '@veduta/app/theme';

interface StackEntry {
  navigation: Pick<RootNavigation, 'getState'>;
  route: RouteProp<RootParams>;
}

interface StackPresentation {
  screenOptions: (entry: StackEntry) => NativeStackNavigationOptions;
  screenLayout: (props: StackEntry & {options: NativeStackNavigationOptions; children: ReactElement}) => ReactElement;
}

/** iOS cannot push a screen over a sheet, so any screen above one is a page sheet too. */
function getSheetKind({navigation, route}: StackEntry): SheetKind | null {
  const {routes} = navigation.getState();
  const routeIndex = routes.findIndex(({key}) => key === route.key);
  const isAboveSheet = routes.some(({name}, index) => index < routeIndex && name in SHEET_KINDS);
  return SHEET_KINDS[route.name] ?? (isAboveSheet ? 'page' : null);
}

/** Returns the props that make the root stack present each route as a screen or as a sheet. */
export function useStackPresentation(): StackPresentation {
  const {ScreenFrame, sheetOptions} = usePlatformControls();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();

  const screenOptions = useCallback<StackPresentation['screenOptions']>(
    entry => {
      const sheetKind = getSheetKind(entry);
      if (sheetKind) {
        return {headerShown: false, contentStyle: {backgroundColor: colors.surface}, ...sheetOptions[sheetKind]};
      }
      return {headerShown: false, animation: isMotionReduced ? 'fade' : 'default'};
    },
    [colors, isMotionReduced, sheetOptions],
  );

  const screenLayout = useCallback<StackPresentation['screenLayout']>(
    ({options, children, ...entry}) => (
      <ScreenFrame sheetKind={getSheetKind(entry)} options={options}>
        {children}
      </ScreenFrame>
    ),
    [ScreenFrame],
  );

  return {screenOptions, screenLayout};
}
