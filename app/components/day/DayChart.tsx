import {type ReactElement, useCallback, useMemo} from 'react';
import {useIntl} from 'react-intl';
import type {AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';

import {Box, Row} from '@veduta/app/components/core';
import {SymbolRow, TimeAxis, VALUE_AXIS_WIDTH, ValueAxis} from '@veduta/app/components/day/ChartAxes';
import {ChartCursor, ReadingBubble} from '@veduta/app/components/day/ChartCursor';
import {findNearestHour, getChartLayout, PLOT_HEIGHT} from '@veduta/app/components/day/chartLayout';
import {ChartPlot} from '@veduta/app/components/day/ChartPlot';
import {formatHourReading} from '@veduta/app/components/day/hourReading';
import {MaxFontScaleContext} from '@veduta/app/components/text';
import {useFormatPreferences, useFormatter} from '@veduta/app/hooks/useFormatter';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {MAX_FONT_SCALES} from '@veduta/app/theme';
import {playHaptic} from '@veduta/app/utils/haptics';
import {type DayMetric, METRIC_NAMES} from '@veduta/app/weather/metrics';
import type {OffsetTime} from '@veduta/domain/time';
import type {DayPoint, HourPoint} from '@veduta/domain/weather/snapshot';

/** In points. A drag that first moves this far horizontally scrubs; one that first moves this far vertically scrolls. */
const DRAG_THRESHOLDS = {scrub: 4, scroll: 10};
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface DayChartProps {
  day: DayPoint;
  hours: HourPoint[];
  metric: DayMetric;
  /** One of `hours`. */
  selectedHour: HourPoint;
  onSelectTime: (time: OffsetTime) => void;
}

/** A day's hours. A tap or a drag selects the nearest hour, and a screen reader steps through them. */
export function DayChart({day, hours, metric, selectedHour, onSelectTime}: DayChartProps): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const units = useFormatPreferences();
  const [{width}, handleLayout] = useLayoutSize();
  const layout = useMemo(() => getChartLayout({day, hours, metric, units, width: Math.max(width - VALUE_AXIS_WIDTH, 0)}), [day, hours, metric, units, width]);

  const gesture = useMemo(() => {
    function selectNearestHour({x}: {x: number}): void {
      const hour = findNearestHour(layout, x);
      if (!hour || hour === selectedHour) return;
      playHaptic('selection');
      onSelectTime(hour.time);
    }
    const drag = Gesture.Pan()
      .withTestId('chartScrub')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLDS.scrub, DRAG_THRESHOLDS.scrub])
      .failOffsetY([-DRAG_THRESHOLDS.scroll, DRAG_THRESHOLDS.scroll])
      .onUpdate(selectNearestHour);
    return Gesture.Race(drag, Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLDS.scroll).onStart(selectNearestHour));
  }, [layout, onSelectTime, selectedHour]);

  const selectedIndex = hours.indexOf(selectedHour);
  const stepHour = useCallback(
    ({nativeEvent: {actionName}}: AccessibilityActionEvent) => onSelectTime(hours[clamp(selectedIndex + (actionName === 'increment' ? 1 : -1), 0, hours.length - 1)].time),
    [hours, onSelectTime, selectedIndex],
  );

  const selectedSlot = layout.slots.find(slot => slot.hour === selectedHour);
  const reading = formatHourReading(intl, formatter, selectedHour, metric);

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <GestureDetector gesture={gesture}>
        <Box
          accessible
          accessibilityRole="adjustable"
          aria-label={intl.formatMessage(METRIC_NAMES[metric])}
          aria-valuemin={0}
          aria-valuemax={hours.length - 1}
          aria-valuenow={selectedIndex}
          aria-valuetext={[reading.title, reading.value, reading.detail].join(', ')}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={stepHour}
          onLayout={handleLayout}>
          <ReadingBubble reading={reading} centerX={selectedSlot?.x ?? 0} chartWidth={width} />
          <Box minHeight={PLOT_HEIGHT} aria-hidden>
            {width > 0 && (
              <>
                <SymbolRow layout={layout} metric={metric} />
                <Row align="stretch">
                  <ChartPlot layout={layout} metric={metric} />
                  <ValueAxis layout={layout} metric={metric} />
                </Row>
                <TimeAxis layout={layout} />
                {selectedSlot && <ChartCursor slot={selectedSlot} />}
              </>
            )}
          </Box>
        </Box>
      </GestureDetector>
    </MaxFontScaleContext>
  );
}
