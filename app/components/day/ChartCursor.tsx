import type {ReactElement} from 'react';
import {clamp} from 'react-native-reanimated';

import {Box, Row} from '@veduta/app/components/core';
import {SYMBOL_ROW_HEIGHT} from '@veduta/app/components/day/ChartAxes';
import {type ChartSlot, PLOT_HEIGHT} from '@veduta/app/components/day/chartLayout';
import type {HourReading} from '@veduta/app/components/day/hourReading';
import {CaptionText, TitleText} from '@veduta/app/components/text';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useTheme} from '@veduta/app/theme';

const LINE_WIDTH = 1.5;
const DOT_SIZE = 16;

interface ReadingBubbleProps {
  reading: HourReading;
  centerX: number;
  /** The bubble stays within this width. */
  chartWidth: number;
}

export function ReadingBubble({reading: {value, title, detail}, centerX, chartWidth}: ReadingBubbleProps): ReactElement {
  const [{width}, handleLayout] = useLayoutSize();
  const left = clamp(centerX - width / 2, 0, Math.max(chartWidth - width, 0));
  return (
    <Row gap={10} paddingX={12} paddingY={6} radius="control" background="brand" onLayout={handleLayout} style={{alignSelf: 'flex-start', maxWidth: '100%', left}}>
      <TitleText color="onBrand">{value}</TitleText>
      <Box style={{flexShrink: 1}}>
        <CaptionText color="onBrand" weight="bold">
          {title}
        </CaptionText>
        <CaptionText color="onBrandSecondary">{detail}</CaptionText>
      </Box>
    </Row>
  );
}

/** A line from the bubble through the symbols and the plot, with a dot on the slot's value. */
export function ChartCursor({slot: {x, y}}: {slot: ChartSlot}): ReactElement {
  const {colors} = useTheme();
  return (
    <Box width={LINE_WIDTH} height={SYMBOL_ROW_HEIGHT + (y ?? PLOT_HEIGHT)} align="center" background="text" style={{position: 'absolute', top: 0, left: x - LINE_WIDTH / 2}}>
      {y !== null && (
        <Box
          width={DOT_SIZE}
          height={DOT_SIZE}
          radius="full"
          background="text"
          style={{position: 'absolute', bottom: -DOT_SIZE / 2, borderWidth: 3, borderColor: colors.surface}}
        />
      )}
    </Box>
  );
}
