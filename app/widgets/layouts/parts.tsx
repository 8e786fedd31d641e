import type {ReactElement} from 'react';

import type {OverlayColor} from '@veduta/app/theme';
import {getConditionShapes, getSymbolShapes} from '@veduta/app/widgets/layouts/glyphs';
import type {Frame, WidgetViews} from '@veduta/app/widgets/layouts/widgetViews';
import type {WidgetAlert, WidgetHour} from '@veduta/app/widgets/widgetWeather';
import {TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';

/** An upper bound for the hours' time labels, which cannot be measured. */
const TIME_CHARACTER_WIDTH = 7.2;
const MIN_HOUR_COLUMN_WIDTH = 36;

interface AlertBadgeProps {
  views: WidgetViews;
  alert: WidgetAlert;
  /** The badge lies in its top right corner. */
  frame: Frame;
  lines: string[];
}

export function AlertBadge({views: {Glyph, Label, Stack}, alert: {background, color, iconName}, frame, lines}: AlertBadgeProps): ReactElement {
  return (
    <Stack frame={frame} align="flex-end">
      <Stack direction="row" align="center" gap={5} paddingX={6} paddingY={4} radius={7} background={background}>
        <Glyph shapes={getSymbolShapes(iconName, color)} size={13} />
        {lines.length > 0 && (
          <Stack>
            {lines.map((line, index) => (
              <Label key={line} text={line} size={11} weight={index === 0 ? 'black' : 'regular'} color={color} />
            ))}
          </Stack>
        )}
      </Stack>
    </Stack>
  );
}

interface PrecipitationLineProps {
  views: WidgetViews;
  text: string;
  size: number;
  color: string;
}

export function PrecipitationLine({views: {Glyph, Label, Stack}, text, size, color}: PrecipitationLineProps): ReactElement {
  return (
    <Stack direction="row" align="center" gap={5}>
      <Glyph shapes={getSymbolShapes('umbrella', color)} size={size + 1} />
      <Label text={text} size={size} color={color} maxLines={2} />
    </Stack>
  );
}

interface HourColumnsProps {
  views: WidgetViews;
  hours: WidgetHour[];
  width: number;
  overlayColor: OverlayColor;
}

/** Shows as many of `hours` as fit in `width`. */
export function HourColumns({views: {Glyph, Label, Stack}, hours, width, overlayColor}: HourColumnsProps): ReactElement {
  const color = TEXT_OVERLAY_COLORS[overlayColor].text;
  const columnWidth = Math.max(MIN_HOUR_COLUMN_WIDTH, ...hours.map(({time}) => time.length * TIME_CHARACTER_WIDTH));
  return (
    <Stack width={width} direction="row" justify="space-between">
      {hours.slice(0, Math.floor(width / columnWidth)).map(({time, iconName, temperature}, index) => (
        <Stack key={index} align="center" gap={1}>
          <Label text={time} size={11} color={color} />
          <Glyph shapes={getConditionShapes(iconName, overlayColor)} size={20} />
          <Label text={temperature} size={13} weight="black" color={color} />
        </Stack>
      ))}
    </Stack>
  );
}
