import type {SystemUi} from '@veduta/app/services/system';
import {showBrowserDialog} from '@veduta/dev/browser/controls/BrowserDialog';
import {PHONE_MODELS} from '@veduta/dev/browser/phoneModels';
import {usePreviewSettings} from '@veduta/dev/previewSettings';

declare global {
  interface Document {
    /** The browser's screen reader announcement. Not every browser has it. */
    ariaNotify?: (text: string) => void;
  }
}

export const browserSystem: SystemUi = {
  async openSettings() {
    await showBrowserDialog({title: 'Settings', message: 'On a phone, this opens Veduta’s page in the system settings.', confirmLabel: 'OK', cancelLabel: null});
  },
  showDialog: showBrowserDialog,
  announceText: text => document.ariaNotify?.(text),
  consumeReceivedUrl: () => null,
  getScreenSize: () => PHONE_MODELS[usePreviewSettings.getState().phoneModel],
};
