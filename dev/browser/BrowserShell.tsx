import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {PlatformControlsContext} from '@veduta/app/components/platform/platformControls';
import {BROWSER_CONTROLS} from '@veduta/dev/browser/controls/browserControls';
import {BrowserDialog} from '@veduta/dev/browser/controls/BrowserDialog';
import {DesktopFrame} from '@veduta/dev/browser/DesktopFrame';
import {PHONE_MODELS} from '@veduta/dev/browser/phoneModels';
import {usePreviewSettings} from '@veduta/dev/previewSettings';
import {PreviewTheme} from '@veduta/dev/PreviewTheme';

const MIN_FRAMED_WINDOW_WIDTH = 940;

/** Shows the app in a phone frame beside the dev panel. A narrow window shows the app alone. */
export function BrowserShell({children}: {children: ReactNode}): ReactElement {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  const windowInsets = useSafeAreaInsets();
  const model = usePreviewSettings(settings => PHONE_MODELS[settings.phoneModel]);
  return (
    <PreviewTheme>
      <SafeAreaInsetsContext value={isFramed ? model.insets : windowInsets}>
        <PlatformControlsContext value={BROWSER_CONTROLS}>{children}</PlatformControlsContext>
      </SafeAreaInsetsContext>
      <BrowserDialog />
      {isFramed && <DesktopFrame model={model} />}
    </PreviewTheme>
  );
}
