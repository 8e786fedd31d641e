import {StatusBar} from 'expo-status-bar';
import {Dimensions, Linking} from 'react-native';

import type {System} from '@veduta/app/services/system';

export const phoneSystem: System = {
  openSettings: () => Linking.openSettings(),
  setStatusBarStyle: style => StatusBar.setStyle(style, true),
  getScreenSize: () => Dimensions.get('screen'),
};
