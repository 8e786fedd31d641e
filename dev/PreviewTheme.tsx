import type {ReactElement, ReactNode} from 'react';

import {ColorSchemeContext, useTheme} from '@veduta/app/theme';
import {usePreviewSettings} from '@veduta/dev/previewSettings';

/** Applies the colour scheme chosen in the panel. */
export function PreviewTheme({children}: {children: ReactNode}): ReactElement {
  const systemScheme = useTheme().colorScheme;
  const chosenScheme = usePreviewSettings(settings => settings.colorScheme);
  return <ColorSchemeContext value={chosenScheme === 'system' ? systemScheme : chosenScheme}>{children}</ColorSchemeContext>;
}
