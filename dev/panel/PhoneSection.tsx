import {reloadAppAsync} from 'expo';
import {useCallback, type ReactElement} from 'react';
import {Platform} from 'react-native';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {PanelActions, PanelButton, PanelChoice, PanelSection, PanelSwitch} from '@veduta/dev/panel/controls';
import {usePreviewSettings, type PreviewSettings} from '@veduta/dev/previewSettings';
import {deviceCredentialsSchema} from '@veduta/domain/device';

const COLOR_SCHEME_LABELS = {system: 'System', light: 'Light', dark: 'Dark'};
const PHONE_MODEL_LABELS = {small: '320 × 568', regular: '390 × 844', large: '430 × 932'};

const setColorScheme = (colorScheme: PreviewSettings['colorScheme']) => void usePreviewSettings.setState({colorScheme});
const setPhoneModel = (phoneModel: PreviewSettings['phoneModel']) => void usePreviewSettings.setState({phoneModel});
const setIsOffline = (isOffline: boolean) => void usePreviewSettings.setState({isOffline});
const setAreNotificationsDenied = (areNotificationsDenied: boolean) => void usePreviewSettings.setState({areNotificationsDenied});
const setIsPhotosAccessDenied = (isPhotosAccessDenied: boolean) => void usePreviewSettings.setState({isPhotosAccessDenied});

/** Starts over with a new wallet. The local store keeps its purchases, as a real store account would. */
async function resetInstall({api, services: {files, secrets}, storage}: Runtime): Promise<void> {
  const {token} = await api.sendRequest({method: 'POST', path: '/devices', body: {}, schema: deviceCredentialsSchema});
  await secrets.writeDeviceToken(token);
  await files.deleteDirectory('documents/scenes');
  await files.deleteDirectory('cache/scenes');
  await storage.removeValues(await storage.listKeys());
  await reloadAppAsync();
}

export function PhoneSection(): ReactElement {
  const runtime = useRuntime();
  const settings = usePreviewSettings();
  const handleFreshInstall = useCallback(() => resetInstall(runtime), [runtime]);
  const isBrowser = Platform.OS === 'web';
  return (
    <PanelSection title="Phone" icon="phone-portrait-outline">
      <PanelChoice label="Theme" options={COLOR_SCHEME_LABELS} value={settings.colorScheme} onChange={setColorScheme} />
      {isBrowser && <PanelChoice label="Size" options={PHONE_MODEL_LABELS} value={settings.phoneModel} onChange={setPhoneModel} />}
      <PanelSwitch label="Offline" value={settings.isOffline} onChange={setIsOffline} />
      {isBrowser && <PanelSwitch label="Deny access to Photos" value={settings.isPhotosAccessDenied} onChange={setIsPhotosAccessDenied} />}
      {isBrowser && <PanelSwitch label="Deny notifications" value={settings.areNotificationsDenied} onChange={setAreNotificationsDenied} />}
      <PanelActions>
        <PanelButton label="Fresh install" onPress={handleFreshInstall} />
      </PanelActions>
    </PanelSection>
  );
}
