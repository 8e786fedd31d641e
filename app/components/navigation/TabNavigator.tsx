import Ionicons from '@expo/vector-icons/Ionicons';
import {createBottomTabNavigator, type BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {RouteProp} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {IconName} from '@veduta/app/components/core';
import {CreateScreen} from '@veduta/app/components/screens/CreateScreen';
import {GalleryScreen} from '@veduta/app/components/screens/GalleryScreen';
import {SettingsScreen} from '@veduta/app/components/screens/SettingsScreen';
import {WeatherScreen} from '@veduta/app/components/screens/WeatherScreen';
import {TAB_TITLES} from '@veduta/app/lang/commonMessages';
import type {TabParams} from '@veduta/app/routes';
import {HEIGHTS, ICON_SIZES, TEXT_STYLES, useTheme} from '@veduta/app/theme';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, IconName> = {Weather: 'partly-sunny-outline', Create: 'color-wand-outline', Gallery: 'images-outline', Settings: 'settings-outline'};

/** The labels may reach this far into the home bar's inset, as the system's own tab bar does. */
const INSET_OVERLAP = 5;

export function TabNavigator(): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  const paddingBottom = Math.max(0, useSafeAreaInsets().bottom - INSET_OVERLAP);
  const getScreenOptions = useCallback(
    ({route}: {route: RouteProp<TabParams>}): BottomTabNavigationOptions => ({
      headerShown: false,
      title: intl.formatMessage(TAB_TITLES[route.name]),
      tabBarIcon: ({color}) => <Ionicons name={TAB_ICONS[route.name]} color={color} size={ICON_SIZES.regular} aria-hidden />,
      // The bar's height is fixed, so Android would clip a larger label.
      tabBarAllowFontScaling: false,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: TEXT_STYLES.tab,
      tabBarStyle: {height: HEIGHTS.tabBar + INSET_OVERLAP + paddingBottom, paddingBottom},
    }),
    [intl, colors, paddingBottom],
  );
  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      <Tab.Screen name="Weather" component={WeatherScreen} />
      <Tab.Screen name="Create" component={CreateScreen} />
      <Tab.Screen name="Gallery" component={GalleryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
