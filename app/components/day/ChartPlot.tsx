import {scaleLinear, scaleThreshold} from 'd3-scale';
import {memo, type ReactElement} from 'react';
import {Line, Path, Rect, Svg} from 'react-native-svg';

import {type ChartLayout, type ChartSlot, MIN_AXIS_SPANS, PLOT_HEIGHT, PLOT_TOP} from '@veduta/app/components/day/chartLayout';
import {getCurvePaths} from '@veduta/app/components/weather/curvePaths';
import {TemperatureCurve} from '@veduta/app/components/weather/TemperatureCurve';
import {GRADIENTS, useTheme} from '@veduta/app/theme';
import {type DayMetric, MIN_UV_INDEX} from '@veduta/app/weather/metrics';
import {getHourAmount} from '@veduta/domain/weather/precipitation';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

export const DASHED_STROKE = {fill: 'none', strokeWidth: 1.5, strokeDasharray: '2 4', strokeLinecap: 'round'} as const;
const BAR_WIDTH_FRACTION = 0.68;
const MIN_BAR_HEIGHT = 2;
/** The tallest precipitation bar under the temperature curve. */
const MAX_INSET_BAR_HEIGHT = 36;

const getUvColor = scaleThreshold(Object.values(MIN_UV_INDEX), GRADIENTS.uvLevels);

interface PlotProps {
  layout: ChartLayout;
}

/** A value of 0 gets a gray stub, which sets it apart from a missing one. */
function Bars({layout: {slots, slotWidth}, metric}: PlotProps & {metric: 'precipitation' | 'uv'}): ReactElement[] {
  const {colors} = useTheme();
  const width = slotWidth * BAR_WIDTH_FRACTION;
  const getColor = ({uvIndex}: HourPoint) => (metric === 'uv' ? getUvColor(uvIndex ?? 0) : colors.accent);
  return slots.flatMap(({hour, x, y}) => {
    if (!hour || y === null) return [];
    const height = Math.max(PLOT_HEIGHT - y, MIN_BAR_HEIGHT);
    return <Rect key={x} x={x - width / 2} y={PLOT_HEIGHT - height} width={width} height={height} rx={2} fill={y < PLOT_HEIGHT ? getColor(hour) : colors.divider} />;
  });
}

function SecondaryCurve({layout: {slots, width}}: PlotProps): ReactElement {
  const {colors} = useTheme();
  const points = slots.map(({x, secondaryY}) => ({x, y: secondaryY}));
  return <Path {...DASHED_STROKE} d={getCurvePaths(points, width, PLOT_HEIGHT).linePath} stroke={colors.mutedMark} />;
}

function listInsetBarSlots(slots: ChartSlot[]): ChartSlot[] {
  const amounts = slots.map(({hour}) => (hour ? getHourAmount(hour) : 0));
  const getY = scaleLinear([0, Math.max(MIN_AXIS_SPANS.precipitationMm, ...amounts)], [PLOT_HEIGHT, PLOT_HEIGHT - MAX_INSET_BAR_HEIGHT]);
  return slots.map((slot, index) => ({...slot, y: amounts[index] > 0 ? getY(amounts[index]) : null}));
}

function TemperatureSeries({layout}: PlotProps): ReactElement {
  return (
    <>
      <SecondaryCurve layout={layout} />
      <TemperatureCurve width={layout.width} height={PLOT_HEIGHT} points={layout.slots.map(({hour, x, y}) => ({x, y, temp: hour?.temp}))} />
      <Bars layout={{...layout, slots: listInsetBarSlots(layout.slots)}} metric="precipitation" />
    </>
  );
}

function WindSeries({layout}: PlotProps): ReactElement {
  const {colors} = useTheme();
  const {linePath, areaPath} = getCurvePaths(layout.slots, layout.width, PLOT_HEIGHT);
  return (
    <>
      <Path d={areaPath} fill={colors.accent} fillOpacity={0.12} />
      <SecondaryCurve layout={layout} />
      <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

/** The grid, the shaded night hours and the series of `metric`. Memoized, so that scrubbing does not draw it again. */
export const ChartPlot = memo(function ChartPlot({layout, metric}: PlotProps & {metric: DayMetric}): ReactElement {
  const {colors} = useTheme();
  const {slots, slotWidth, ticks, width} = layout;
  const nightPaths = slots.filter(({hour}) => hour?.isDaylight === false).map(({x}) => `M${x - slotWidth / 2} ${PLOT_TOP}h${slotWidth}V${PLOT_HEIGHT}h${-slotWidth}Z`);
  return (
    <Svg width={width} height={PLOT_HEIGHT + 1}>
      <Path d={nightPaths.join('')} fill={colors.page} />
      {ticks.map(({y}) => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={colors.divider} />
      ))}
      {metric === 'temperature' && <TemperatureSeries layout={layout} />}
      {metric === 'wind' && <WindSeries layout={layout} />}
      {(metric === 'precipitation' || metric === 'uv') && <Bars layout={layout} metric={metric} />}
    </Svg>
  );
});
