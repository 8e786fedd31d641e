import type {ReactElement} from 'react';

import {Box, type BoxProps} from '@veduta/app/components/core';
import {useStatusBarStyle} from '@veduta/app/hooks/useStatusBarStyle';
import type {InkColor} from '@veduta/app/theme';

interface ScreenProps extends BoxProps {
  /** Set it when art lies under the status bar. */
  ink?: InkColor;
}

/** The root of every screen. */
export function Screen({ink, ...boxProps}: ScreenProps): ReactElement {
  useStatusBarStyle(ink);
  return <Box flex={1} background="page" {...boxProps} />;
}
