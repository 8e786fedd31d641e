import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {ColorScheme} from '@veduta/app/theme';
import type {PhoneModelName} from '@veduta/dev/browser/phoneModels';

export interface PreviewSettings {
  isOffline: boolean;
  colorScheme: ColorScheme | 'system';
  /** This and `isPhotosAccessDenied` apply to the browser preview only. */
  phoneModel: PhoneModelName;
  isPhotosAccessDenied: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {isOffline: false, colorScheme: 'system', phoneModel: 'regular', isPhotosAccessDenied: false};

export const usePreviewSettings = create(persist(() => DEFAULT_SETTINGS, {name: 'veduta-dev/preview', storage: createJSONStorage(() => AsyncStorage)}));
