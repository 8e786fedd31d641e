import type {ReactElement} from 'react';

import {Box, type BoxProps} from '@veduta/app/components/core/Box';

export interface RowProps extends BoxProps {
  wrap?: boolean;
}

/** A `Box` that lays its children out side by side, centred vertically. */
export function Row({wrap, style, ...boxProps}: RowProps): ReactElement {
  return <Box align="center" {...boxProps} style={[{flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'}, style]} />;
}
