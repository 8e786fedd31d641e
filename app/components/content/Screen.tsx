import type {ReactElement} from 'react';

import {Box, type BoxProps} from '@veduta/app/components/core';
import {useStatusBarStyle} from '@veduta/app/hooks/useStatusBarStyle';
import type {OverlayColor} from '@veduta/app/theme';

interface ScreenProps extends BoxProps {
  /** Set it when art lies under the status bar. */
  overlay?: OverlayColor;
}

/** The root of every screen. */
export function Screen({overlay, ...boxProps}: ScreenProps): ReactElement {
  useStatusBarStyle(overlay);
  return <Box flex={1} background="page" {...boxProps} />;
}
