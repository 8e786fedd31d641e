import {DefaultTheme, NavigationContainer, type InitialState, type Theme} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';

import {ToastHost} from '@veduta/app/components/content/ToastHost';
import {createLinking} from '@veduta/app/components/navigation/linking';
import {RootNavigator} from '@veduta/app/components/navigation/RootNavigator';
import {useServices} from '@veduta/app/hooks/useServices';
import {FONT_FAMILIES, useTheme} from '@veduta/app/theme';

// Each weight of Lato is a family of its own, so no weight is applied on top of it.
const FONTS: Theme['fonts'] = {
  regular: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
  medium: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
  bold: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
  heavy: {fontFamily: FONT_FAMILIES.black, fontWeight: 'normal'},
};

interface AppNavigationProps {
  initialState?: InitialState;
  onReady?: () => void;
}

export function AppNavigation({initialState, onReady}: AppNavigationProps): ReactElement {
  const services = useServices();
  const linking = useMemo(() => createLinking(services), [services]);
  const {colors, colorScheme} = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark: colorScheme === 'dark',
      colors: {...DefaultTheme.colors, primary: colors.accent, background: colors.page, card: colors.surface, text: colors.text, border: colors.divider},
      fonts: FONTS,
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} initialState={initialState} onReady={onReady}>
      <RootNavigator />
      <ToastHost />
    </NavigationContainer>
  );
}
