import type {ReactElement} from 'react';

import {Box, type BoxProps} from '@veduta/app/components/core';
import {MaxFontScaleContext} from '@veduta/app/components/text';
import {useBottomInset} from '@veduta/app/hooks/useBottomInset';
import {GUTTER, MAX_FONT_SCALES} from '@veduta/app/theme';

/** Actions pinned under a screen's scrolling body, clear of the home bar. */
export function ScreenFooter(boxProps: BoxProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <Box gap={12} paddingX={GUTTER} paddingTop={14} paddingBottom={Math.max(14, bottomInset + 8)} {...boxProps} />
    </MaxFontScaleContext>
  );
}
