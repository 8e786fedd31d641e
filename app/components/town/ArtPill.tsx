import type {ReactElement, ReactNode} from 'react';

import {Row} from '@veduta/app/components/core';
import {GUTTER, MIN_TARGET_SIZE, SHADOWS} from '@veduta/app/theme';

/** A white pill over art, which holds controls of the full target height. */
export function ArtPill({children}: {children: ReactNode}): ReactElement {
  return (
    <Row gap={8} minHeight={MIN_TARGET_SIZE} paddingX={GUTTER} background="surface" style={{borderRadius: MIN_TARGET_SIZE / 2, boxShadow: SHADOWS.toast}}>
      {children}
    </Row>
  );
}
