import type {ReactElement, ReactNode} from 'react';

import {Box, Row} from '@veduta/app/components/core';
import {HeadingText, MaxFontScaleContext} from '@veduta/app/components/text';
import {useBottomInset} from '@veduta/app/hooks/useBottomInset';
import {GUTTER, MAX_FONT_SCALES, MIN_TARGET_SIZE, TEXT_STYLES} from '@veduta/app/theme';

/** Clears the sheet's grabber. */
const TOP_PADDING = 28;
/** The action's target is taller than the title, without taking more room. */
const ACTION_OUTSET = (MIN_TARGET_SIZE - TEXT_STYLES.heading.lineHeight) / 2;

interface FittedSheetProps {
  title: string;
  /** A control opposite the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** The root of a `fitted` sheet, in place of `Screen`. The sheet takes the height of this content, which therefore cannot flex or scroll. */
export function FittedSheet({title, action, children}: FittedSheetProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <Box gap={8} paddingX={GUTTER} paddingTop={TOP_PADDING} paddingBottom={Math.max(GUTTER, bottomInset)}>
        <Row gap={8}>
          <HeadingText role="heading" flex={1}>
            {title}
          </HeadingText>
          <Box style={{marginVertical: -ACTION_OUTSET}}>{action}</Box>
        </Row>
        {children}
      </Box>
    </MaxFontScaleContext>
  );
}
