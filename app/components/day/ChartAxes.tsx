import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Path, Svg} from 'react-native-svg';

import {Box, Row} from '@veduta/app/components/core';
import type {ChartLayout} from '@veduta/app/components/day/chartLayout';
import {CaptionText} from '@veduta/app/components/text';
import {WIND_ARROW_PATH} from '@veduta/app/components/tiles/tileGraphics';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {useForecastLabels} from '@veduta/app/hooks/useForecastLabels';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {formatDegrees} from '@veduta/app/lang/formatter';
import {ICON_SIZES, MAX_FONT_SCALES, TEXT_STYLES, useTheme} from '@veduta/app/theme';
import type {DayMetric} from '@veduta/app/weather/metrics';
import {getLocalHour} from '@veduta/domain/time';
import {getWettestHour} from '@veduta/domain/weather/precipitation';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

export const VALUE_AXIS_WIDTH = 34;
export const SYMBOL_ROW_HEIGHT = 32;
const SYMBOL_COUNT = 8;
const HOURS_PER_TIME_LABEL = 6;
const TIME_LABEL_WIDTH = 80;
const LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight * MAX_FONT_SCALES.compact;

interface AxisProps {
  layout: ChartLayout;
  metric: DayMetric;
}

/** Stands for a few consecutive `hours`: their wind direction, their highest chance, or their wettest condition. */
function HoursSymbol({hours, metric}: {hours: HourPoint[]; metric: DayMetric}): ReactElement | null {
  const {colors} = useTheme();
  const {formatChance} = useForecastLabels();
  const middleHour = hours.at(Math.floor(hours.length / 2));
  if (!middleHour) return null;

  if (metric === 'wind') {
    return middleHour.windDirection === null ? null : (
      <Svg width={ICON_SIZES.chip} height={ICON_SIZES.chip} viewBox="-16 -16 32 32">
        <Path d={WIND_ARROW_PATH} transform={`rotate(${middleHour.windDirection})`} fill={colors.textSecondary} />
      </Svg>
    );
  }
  const chance = formatChance(Math.max(...hours.map(hour => hour.precipChance)));
  if (metric === 'precipitation' && chance !== null) {
    return (
      <CaptionText color="accent" weight="bold" allowFontScaling={false} style={{marginHorizontal: -8}}>
        {chance}
      </CaptionText>
    );
  }
  const {conditionCode, isDaylight} = getWettestHour([middleHour, ...hours]);
  return <ConditionIcon conditionCode={conditionCode} isDaylight={isDaylight} size={22} />;
}

export const SymbolRow = memo(function SymbolRow({layout: {slots, width}, metric}: AxisProps): ReactElement {
  const groups = Array.from({length: SYMBOL_COUNT}, (_, index) => slots.filter(({x}) => Math.floor((x / width) * SYMBOL_COUNT) === index));
  return (
    <Row width={width} height={SYMBOL_ROW_HEIGHT} paddingTop={8}>
      {groups.map((group, index) => (
        <Box key={index} flex={1} align="center">
          <HoursSymbol hours={group.flatMap(slot => slot.hour ?? [])} metric={metric} />
        </Box>
      ))}
    </Row>
  );
});

export const ValueAxis = memo(function ValueAxis({layout: {ticks}, metric}: AxisProps): ReactElement {
  const intl = useIntl();
  return (
    <Box width={VALUE_AXIS_WIDTH}>
      {ticks.map(({value, y}) => (
        <Box key={value} height={LABEL_HEIGHT} justify="center" style={{position: 'absolute', right: 0, top: y - LABEL_HEIGHT / 2}}>
          <CaptionText color="textSecondary">{metric === 'temperature' ? formatDegrees(value) : intl.formatNumber(value)}</CaptionText>
        </Box>
      ))}
    </Box>
  );
});

export const TimeAxis = memo(function TimeAxis({layout: {slots}}: Pick<AxisProps, 'layout'>): ReactElement {
  const {formatHour} = useFormatter();
  return (
    <Box height={LABEL_HEIGHT} style={{marginTop: 6}}>
      {slots.map(
        ({hour, x}, index) =>
          hour &&
          getLocalHour(hour.time) % HOURS_PER_TIME_LABEL === 0 && (
            <CaptionText
              key={hour.time}
              color="textSecondary"
              align={index === 0 ? 'left' : 'center'}
              style={{position: 'absolute', left: index === 0 ? 0 : x - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH}}>
              {formatHour(hour.time)}
            </CaptionText>
          ),
      )}
    </Box>
  );
});
