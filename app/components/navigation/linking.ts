import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';

import {LINK_PREFIX} from '@veduta/app/links';
import type {RootParams} from '@veduta/app/routes';
import type {Services} from '@veduta/app/services/services';

/** Opens the links of widgets, which arrive as URLs, and of notifications. */
export function createLinking({notificationCenter, system}: Pick<Services, 'notificationCenter' | 'system'>): LinkingOptions<RootParams> {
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
    getInitialURL: () => notificationCenter.consumeLaunchUrl() ?? system.consumeReceivedUrl() ?? Linking.getInitialURL(),
    subscribe(listener) {
      const urlSubscription = Linking.addEventListener('url', ({url}) => {
        // Otherwise the link would open again when the root component remounts.
        system.consumeReceivedUrl();
        listener(url);
      });
      const unsubscribeFromTaps = notificationCenter.subscribeToTaps(listener);
      return () => {
        urlSubscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
