import type {ReactElement, ReactNode} from 'react';

import {Box, Separator} from '@veduta/app/components/core';

/** The width of a row's icon and its gap. */
export const OPTION_INDENT = 36;

/** Separates an option from the row above, and aligns it with the title of its switch. */
export function ChannelOption({children}: {children?: ReactNode}): ReactElement {
  return (
    <Box style={{paddingLeft: OPTION_INDENT}}>
      <Separator />
      {children}
    </Box>
  );
}
