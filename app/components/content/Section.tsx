import type {ReactElement} from 'react';

import {Box, Row, type BoxProps} from '@veduta/app/components/core';
import {CapitalsText, CaptionText} from '@veduta/app/components/text';
import {GUTTER} from '@veduta/app/theme';

export interface SectionProps extends BoxProps {
  title?: string;
  /** A short remark opposite the title. */
  note?: string;
}

/** An edge-to-edge surface. `ScrollContent` spaces sections apart. */
export function Section({title, note, children, ...boxProps}: SectionProps): ReactElement {
  return (
    <Box background="surface" paddingX={GUTTER} paddingY={12} gap={8} {...boxProps}>
      {title !== undefined && (
        <Row wrap justify="space-between" style={{columnGap: 8}}>
          <CapitalsText role="heading" color="textSecondary">
            {title}
          </CapitalsText>
          {note !== undefined && <CaptionText color="textSecondary">{note}</CaptionText>}
        </Row>
      )}
      {children}
    </Box>
  );
}
