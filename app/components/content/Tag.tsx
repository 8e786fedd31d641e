import type {ReactElement, ReactNode} from 'react';

import {Box} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';

interface TagProps {
  children: ReactNode;
}

export function Tag({children}: TagProps): ReactElement {
  return (
    <Box background="tint" radius="tag" paddingX={8} paddingY={3} style={{maxWidth: '100%'}}>
      <SmallText weight="bold">{children}</SmallText>
    </Box>
  );
}
