import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {GUTTER} from '@veduta/app/theme';

interface FootnoteProps {
  children: string;
}

/** A remark on the page, under a section. */
export function Footnote({children}: FootnoteProps): ReactElement {
  return (
    <Box padding={GUTTER} paddingTop={8}>
      <SmallText color="textSecondary" align="center">
        {children}
      </SmallText>
    </Box>
  );
}
