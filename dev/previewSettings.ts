import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {ColorScheme} from '@veduta/app/theme';
import type {PhoneModelName} from '@veduta/dev/browser/phoneModels';

export interface PreviewSettings {
  isOffline: boolean;
  colorScheme: ColorScheme | 'system';
  /** This field and those below apply to the browser preview only. */
  phoneModel: PhoneModelName;
  isPhotosAccessDenied: boolean;
  areNotificationsDenied: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {isOffline: false, colorScheme: 'system', phoneModel: 'regular', isPhotosAccessDenied: false, areNotificationsDenied: false};

export const usePreviewSettings = create(persist(() => DEFAULT_SETTINGS, {name: 'veduta-dev/preview', storage: createJSONStorage(() => AsyncStorage)}));
