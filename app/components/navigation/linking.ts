import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';

import {LINK_PREFIX} from '@veduta/app/links';
import type {RootParams} from '@veduta/app/routes';
import type {NotificationCenter} from '@veduta/app/services/notificationCenter';

/** Opens the links of widgets, which arrive as URLs, and of notifications. */
export function createLinking(notificationCenter: NotificationCenter): LinkingOptions<RootParams> {
  return {
    prefixes: [LINK_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {screens: {Weather: 'weather', Create: 'create', Gallery: 'gallery', Settings: 'settings'}},
        Alert: 'alert',
        Credits: 'credits',
        Scene: 'scenes/:sceneId',
      },
    },
    getInitialURL: () => notificationCenter.consumeLaunchUrl() ?? Linking.getInitialURL(),
    subscribe(listener) {
      const urlSubscription = Linking.addEventListener('url', ({url}) => listener(url));
      const unsubscribeFromTaps = notificationCenter.subscribeToTaps(listener);
      return () => {
        urlSubscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
