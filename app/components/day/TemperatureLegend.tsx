import {addHours} from 'date-fns/addHours';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Line, Svg} from 'react-native-svg';

import {Box, Row} from '@veduta/app/components/core';
import {DASHED_STROKE} from '@veduta/app/components/day/ChartPlot';
import {CaptionText} from '@veduta/app/components/text';
import {useFormatPreferences, useFormatter} from '@veduta/app/hooks/useFormatter';
import {UNIT_SYMBOLS} from '@veduta/app/lang/unitFormatter';
import {TEXT_STYLES, useTheme} from '@veduta/app/theme';
import {type DayMetric, formatUvLevel, getUvLevel, METRIC_NAMES, MIN_UV_INDEX} from '@veduta/app/weather/metrics';
import {SUMMARY_MESSAGES} from '@veduta/app/weather/summaryMessages';
import {toOffsetOf} from '@veduta/domain/time';
import {findPeak} from '@veduta/domain/weather/hours';
import {getHourAmount} from '@veduta/domain/weather/precipitation';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

const SWATCH_SIZES = {bar: {width: 8, height: 10}, line: {width: 18, height: 3}, dashes: {width: 18, height: 2}};

function LegendItem({swatch, label}: {swatch: keyof typeof SWATCH_SIZES; label: string}): ReactElement {
  const {colors} = useTheme();
  const size = SWATCH_SIZES[swatch];
  return (
    <Row gap={6}>
      {swatch === 'dashes' ? (
        <Svg {...size}>
          <Line {...DASHED_STROKE} x1={1} x2={size.width} y1={1} y2={1} stroke={colors.mutedMark} />
        </Svg>
      ) : (
        <Box {...size} background="accent" style={{borderRadius: 2}} />
      )}
      <CaptionText color="textSecondary">{label}</CaptionText>
    </Row>
  );
}

/** "High from 11 AM to 2 PM". A low index needs no note. */
function UvNote({hours}: {hours: HourPoint[]}): ReactElement | null {
  const intl = useIntl();
  const {formatHourRange} = useFormatter();
  const peak = findPeak(hours, 'uvIndex');
  if (!peak || peak.value < MIN_UV_INDEX.moderate) return null;

  const peakHours = hours.filter(({uvIndex}) => getUvLevel(uvIndex ?? 0) === getUvLevel(peak.value));
  const lastTime = peakHours[peakHours.length - 1].time;
  const timing = intl.formatMessage(SUMMARY_MESSAGES.range, {day: 'today', ...formatHourRange(peakHours[0].time, toOffsetOf(addHours(lastTime, 1), lastTime))});
  return <CaptionText weight="bold">{`${formatUvLevel(intl, peak.value)} ${timing}`}</CaptionText>;
}

export function ChartLegend({hours, metric}: {hours: HourPoint[]; metric: DayMetric}): ReactElement {
  const intl = useIntl();
  const {windUnit, precipitationUnit} = useFormatPreferences();
  const name = intl.formatMessage(METRIC_NAMES[metric]);
  return (
    <Row wrap minHeight={TEXT_STYLES.caption.lineHeight} style={{columnGap: 16}}>
      {metric === 'temperature' && (
        <>
          <LegendItem swatch="dashes" label={intl.formatMessage({defaultMessage: 'Feels like', description: 'Legend of a chart: the apparent temperature'})} />
          {hours.some(hour => getHourAmount(hour) > 0) && <LegendItem swatch="bar" label={intl.formatMessage(METRIC_NAMES.precipitation)} />}
        </>
      )}
      {metric === 'precipitation' && <LegendItem swatch="bar" label={`${name}, ${UNIT_SYMBOLS[precipitationUnit]}`} />}
      {metric === 'wind' && (
        <>
          <LegendItem swatch="line" label={`${name}, ${UNIT_SYMBOLS[windUnit]}`} />
          <LegendItem swatch="dashes" label={intl.formatMessage({defaultMessage: 'Gusts', description: 'Legend of the wind chart'})} />
        </>
      )}
      {metric === 'uv' && <UvNote hours={hours} />}
    </Row>
  );
}
