import Ionicons from '@expo/vector-icons/Ionicons';
import {type BottomTabNavigationOptions, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {RouteProp} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import type {IconName} from '@veduta/app/components/core';
import {CreateScreen} from '@veduta/app/components/screens/CreateScreen';
import {GalleryScreen} from '@veduta/app/components/screens/GalleryScreen';
import {SettingsScreen} from '@veduta/app/components/screens/SettingsScreen';
import {WeatherScreen} from '@veduta/app/components/screens/WeatherScreen';
import {useTabBarStyle} from '@veduta/app/hooks/useTabBarStyle';
import {TAB_TITLES} from '@veduta/app/lang/commonMessages';
import type {TabParams} from '@veduta/app/routes';
import {ICON_SIZES, TEXT_STYLES, useTheme} from '@veduta/app/theme';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, IconName> = {Weather: 'partly-sunny-outline', Create: 'color-wand-outline', Gallery: 'images-outline', Settings: 'settings-outline'};

export function TabNavigator(): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  const tabBarStyle = useTabBarStyle();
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
      tabBarStyle,
    }),
    [intl, colors, tabBarStyle],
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
