import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core/Box';
import type {ColorName} from '@veduta/app/theme';

interface SeparatorProps {
  color?: ColorName;
}

export function Separator({color = 'divider'}: SeparatorProps): ReactElement {
  return <Box height={1} background={color} />;
}
