import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Path, Svg} from 'react-native-svg';

import {Box, Row} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';
import {TEXT_STYLES, useTheme} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {MIN_INTENSITY} from '@veduta/domain/weather/derivePhrase';
import {isWetMinute} from '@veduta/domain/weather/precipitation';
import {type MinutePoint, SNAPSHOT_MINUTE_COUNT} from '@veduta/domain/weather/snapshot';

const BAND_HEIGHT = 22;
const CHART_HEIGHT = 3 * BAND_HEIGHT;
const DRY_BAR_HEIGHT = 3;
const BAR_WIDTH_MINUTES = 0.66;
/** It takes the width that the text beside it leaves. */
const SMALL_CHART_STYLE = {height: 22, width: 60, maxWidth: 120, flexGrow: 1, marginLeft: 'auto'} as const;
/** In the large chart's units. */
const MIN_SMALL_BAR_HEIGHT = 9;
const LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight;
const TICK_MINUTES = [15, 30, 45];
const AXIS_LABEL_PROPS = {color: 'textSecondary', maxFontSizeMultiplier: 1.2} as const;

/** In mm/h. The three grid lines are evenly spaced, so the scale is linear between each two. */
const GRID_INTENSITIES = {light: 1, medium: 3, heavy: MIN_INTENSITY.downpour};
const getBarHeight = scaleLinear([0, GRID_INTENSITIES.light, GRID_INTENSITIES.medium, GRID_INTENSITIES.heavy], [DRY_BAR_HEIGHT, BAND_HEIGHT, 2 * BAND_HEIGHT, CHART_HEIGHT]).clamp(
  true,
);

function getChartPosition(minuteCount: number): `${number}%` {
  return `${(100 * minuteCount) / SNAPSHOT_MINUTE_COUNT}%`;
}

function getMinuteBarHeight(minute: MinutePoint): number {
  return isWetMinute(minute) ? getBarHeight(minute.precipIntensity) : DRY_BAR_HEIGHT;
}

/** The large chart's bars, scaled down to fit beside a line of text. */
export function SmallMinuteChart({minutes}: {minutes: MinutePoint[]}): ReactElement {
  const {colors} = useTheme();
  const getBarPath = (minute: MinutePoint, index: number) => `M${index + 0.5} ${CHART_HEIGHT}v${-Math.max(getMinuteBarHeight(minute), MIN_SMALL_BAR_HEIGHT)}`;
  const getBarsPath = (isWet: boolean) => minutes.map((minute, index) => (isWetMinute(minute) === isWet ? getBarPath(minute, index) : '')).join('');
  return (
    <Box style={SMALL_CHART_STYLE}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SNAPSHOT_MINUTE_COUNT} ${CHART_HEIGHT}`} preserveAspectRatio="none" aria-hidden>
        <Path d={getBarsPath(false)} stroke={colors.accentMuted} strokeWidth={BAR_WIDTH_MINUTES} />
        <Path d={getBarsPath(true)} stroke={colors.accent} strokeWidth={BAR_WIDTH_MINUTES} />
      </Svg>
    </Box>
  );
}

function MinuteBar({minute, index}: {minute: MinutePoint; index: number}): ReactElement {
  return (
    <Box
      width={getChartPosition(BAR_WIDTH_MINUTES)}
      height={getMinuteBarHeight(minute)}
      radius="full"
      background={isWetMinute(minute) ? 'accent' : 'mutedMark'}
      style={{position: 'absolute', bottom: 0, left: getChartPosition(index)}}
    />
  );
}

/** One bar per minute. A cached snapshot has fewer than 60, and the rest of the chart stays empty. */
export function MinuteChart({minutes}: {minutes: MinutePoint[]}): ReactElement {
  const intl = useIntl();
  const gridLabels = [
    intl.formatMessage({defaultMessage: 'Heavy', description: 'Precipitation intensity on a chart axis'}),
    intl.formatMessage({defaultMessage: 'Medium', description: 'Precipitation intensity on a chart axis'}),
    intl.formatMessage({defaultMessage: 'Light', description: 'Precipitation intensity on a chart axis'}),
  ];

  return (
    <Row
      role="img"
      accessible
      aria-label={intl.formatMessage({defaultMessage: 'Chart of precipitation in the next 60 minutes', description: 'Screen reader label'})}
      align="flex-start"
      gap={8}>
      <Box flex={1} gap={4} paddingTop={LABEL_HEIGHT / 2}>
        <Box height={CHART_HEIGHT} gap={BAND_HEIGHT - 1}>
          {gridLabels.map(label => (
            <Box key={label} height={1} background="divider" />
          ))}
          {minutes.map((minute, index) => (
            <MinuteBar key={minute.time} minute={minute} index={index} />
          ))}
        </Box>
        <Row justify="space-between">
          <CaptionText {...AXIS_LABEL_PROPS}>{intl.formatMessage(WEATHER_MESSAGES.now)}</CaptionText>
          {TICK_MINUTES.map(tick => (
            <CaptionText key={tick} {...AXIS_LABEL_PROPS} align="center" style={{position: 'absolute', left: getChartPosition(tick - 5), width: getChartPosition(10)}}>
              {intl.formatNumber(tick)}
            </CaptionText>
          ))}
          <CaptionText {...AXIS_LABEL_PROPS} style={{marginRight: -14}}>
            {intl.formatMessage({defaultMessage: '60 min', description: 'The end of the time axis of a chart'})}
          </CaptionText>
        </Row>
      </Box>
      <Box align="flex-end">
        {gridLabels.map(label => (
          <CaptionText key={label} {...AXIS_LABEL_PROPS} style={{height: BAND_HEIGHT}}>
            {label}
          </CaptionText>
        ))}
      </Box>
    </Row>
  );
}
