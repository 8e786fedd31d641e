import type {LinkingOptions} from '@react-navigation/native';

import type {RootParams} from '@veduta/app/routes';

export const LINK_PREFIX = 'veduta://';

export const LINKING: LinkingOptions<RootParams> = {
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
};
