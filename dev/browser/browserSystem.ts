import {create} from 'zustand';

import type {StatusBarStyle, System} from '@veduta/app/services/system';
import {PHONE_MODELS} from '@veduta/dev/browser/phoneModels';
import {usePreviewSettings} from '@veduta/dev/previewSettings';

export const useStatusBarState = create<{style: StatusBarStyle}>(() => ({style: 'dark'}));

export const browserSystem: System = {
  openSettings: () => Promise.resolve(window.alert('On a phone, this opens Veduta’s page in the system settings.')),
  setStatusBarStyle: style => useStatusBarState.setState({style}),
  getScreenSize: () => PHONE_MODELS[usePreviewSettings.getState().phoneModel],
};
