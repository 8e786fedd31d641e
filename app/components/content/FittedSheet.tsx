import type {ReactElement, ReactNode} from 'react';

import {Box} from '@veduta/app/components/core';
import {HeadingText, MaxFontScaleContext} from '@veduta/app/components/text';
import {useBottomInset} from '@veduta/app/hooks/useBottomInset';
import {GUTTER, MAX_FONT_SCALES} from '@veduta/app/theme';

/** Clears the sheet's grabber. */
const TOP_PADDING = 28;

interface FittedSheetProps {
  title: string;
  children: ReactNode;
}

/** The root of a `fitted` sheet, in place of `Screen`. The sheet takes the height of this content, which therefore cannot flex or scroll. */
export function FittedSheet({title, children}: FittedSheetProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <Box gap={8} paddingX={GUTTER} paddingTop={TOP_PADDING} paddingBottom={Math.max(GUTTER, bottomInset)}>
        <HeadingText role="heading">{title}</HeadingText>
        {children}
      </Box>
    </MaxFontScaleContext>
  );
}
