import type {ReactElement} from 'react';

import {Box, type BoxProps} from '@veduta/app/components/core';
import {useStatusBarStyle} from '@veduta/app/hooks/useStatusBarStyle';
import type {OverlayColor} from '@veduta/app/theme';

function StatusBarStyle({overlay}: {overlay?: OverlayColor}): null {
  useStatusBarStyle(overlay);
  return null;
}

interface PageScreenProps extends BoxProps {
  isActive: boolean;
  overlay?: OverlayColor;
}

/** The root of a city's page. Several are mounted at once, and only the active one styles the status bar. */
export function PageScreen({isActive, overlay, children, ...boxProps}: PageScreenProps): ReactElement {
  return (
    <Box flex={1} background="page" {...boxProps}>
      {isActive && <StatusBarStyle overlay={overlay} />}
      {children}
    </Box>
  );
}
