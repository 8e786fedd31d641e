import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core';
import {PREVIEW_VIEWS} from '@veduta/app/components/widgets/previewViews';
import {WidgetLayout} from '@veduta/app/widgets/layouts/WidgetLayout';
import {WIDGET_CORNER_RADIUS} from '@veduta/app/widgets/layouts/widgetViews';
import type {WidgetSize} from '@veduta/app/widgets/widgetArt';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';

/** The sizes on an iPhone 390 points wide. */
export const PREVIEW_SIZES = {small: {width: 158, height: 158}, medium: {width: 338, height: 158}, large: {width: 338, height: 354}};

interface WidgetPreviewProps {
  content: WidgetContent;
  size: WidgetSize;
  maxWidth?: number;
}

/** Draws a widget's content with the app's own views. */
export function WidgetPreview({content, size, maxWidth = Infinity}: WidgetPreviewProps): ReactElement {
  const dimensions = {width: Math.min(PREVIEW_SIZES[size].width, Math.floor(maxWidth)), height: PREVIEW_SIZES[size].height};
  return (
    <Box accessible role="img" aria-label={content.summary} {...dimensions} overflow="hidden" style={{borderRadius: WIDGET_CORNER_RADIUS}}>
      <WidgetLayout views={PREVIEW_VIEWS} size={dimensions} content={content} widgetSize={size} />
    </Box>
  );
}
