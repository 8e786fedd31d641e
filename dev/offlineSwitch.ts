import {AxiosError} from 'axios';

import type {Services} from '@veduta/app/services/services';
import {usePreviewSettings} from '@veduta/dev/previewSettings';

function runIfOnline<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return usePreviewSettings.getState().isOffline ? Promise.reject(new AxiosError('The Offline switch is on', AxiosError.ERR_NETWORK)) : sendRequest();
}

/** Makes requests, downloads and the connectivity state obey the panel's Offline switch. */
export function addOfflineSwitch({network, files}: Services): Pick<Services, 'network' | 'files'> {
  return {
    files: {...files, downloadFile: (url, path, options) => runIfOnline(() => files.downloadFile(url, path, options))},
    network: {
      httpAdapter: config => runIfOnline(() => network.httpAdapter(config)),
      subscribeToConnectivity(listener) {
        let isConnected = true;
        const notifyListener = () => listener(isConnected && !usePreviewSettings.getState().isOffline);
        const unsubscribeFromSwitch = usePreviewSettings.subscribe(notifyListener);
        const unsubscribeFromNetwork = network.subscribeToConnectivity(isOnline => {
          isConnected = isOnline;
          notifyListener();
        });
        notifyListener();
        return () => {
          unsubscribeFromSwitch();
          unsubscribeFromNetwork();
        };
      },
    },
  };
}
