import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import Animated, {type SharedValue} from 'react-native-reanimated';

import {Box, Row} from '@veduta/app/components/core';
import {BodyText, CaptionText, HeadingText, HeroText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useScrollFade} from '@veduta/app/hooks/useScrollEffects';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {OVERLAY_STYLES, type OverlayColor, TEXT_STYLES} from '@veduta/app/theme';
import {MISSING_VALUE, WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {Forecast} from '@veduta/domain/weather/forecast';

const EXPANDED_FADE = {visibleAt: 0, hiddenAt: 48};
const COLLAPSED_FADE = {hiddenAt: 36, visibleAt: 84};
const MIN_DETAILS_WIDTH = 104;

interface CurrentConditionsProps {
  forecast: Forecast;
  overlay: OverlayColor;
  scrollOffset: SharedValue<number>;
}

/** The large temperature over the art. Scrolling fades it out, and `CollapsedConditions` in. */
export function CurrentConditions({forecast, overlay, scrollOffset}: CurrentConditionsProps): ReactElement {
  const intl = useIntl();
  const {formatTemperature} = useFormatter();
  const {formatCondition} = useWeatherFormat();
  const fadeStyle = useScrollFade(scrollOffset, EXPANDED_FADE);
  const color = OVERLAY_STYLES[overlay].text;
  const range = forecast.today && {high: formatTemperature(forecast.today.high), low: formatTemperature(forecast.today.low)};
  const isOutdated = forecast.conditionsSource === 'outdated';

  return (
    <Animated.View style={fadeStyle}>
      <Row accessible wrap paddingX={20} paddingTop={2} style={{columnGap: 10}}>
        <HeroText color={color}>{isOutdated ? `${MISSING_VALUE}°` : formatTemperature(forecast.temp)}</HeroText>
        <Box flex={1} style={{minWidth: MIN_DETAILS_WIDTH}}>
          {forecast.conditionsSource === 'hourly' && (
            <CaptionText color={color} weight="bold">
              {intl.formatMessage({defaultMessage: 'Forecast for this hour', description: 'Above conditions that were forecast earlier, not observed'})}
            </CaptionText>
          )}
          <HeadingText color={color}>
            {isOutdated
              ? intl.formatMessage({defaultMessage: 'No current weather', description: 'Replaces the conditions when the stored weather is too old'})
              : formatCondition(forecast.conditionCode, forecast.isDaylight)}
          </HeadingText>
          {!isOutdated && (
            <BodyText color={color} weight="bold">
              {intl.formatMessage(WEATHER_MESSAGES.feelsLike, {temperature: formatTemperature(forecast.feelsLike)})}
            </BodyText>
          )}
          {range && (
            <BodyText color={color} weight="bold" aria-label={intl.formatMessage(WEATHER_MESSAGES.highLowLabel, range)}>
              {intl.formatMessage(WEATHER_MESSAGES.highLow, range)}
            </BodyText>
          )}
        </Box>
      </Row>
    </Animated.View>
  );
}

/** The middle of the header. Scrolling replaces `children` with the temperature and the condition. */
export function CollapsedConditions({forecast, overlay, scrollOffset, children}: CurrentConditionsProps & {children: ReactNode}): ReactElement {
  const {formatTemperature} = useFormatter();
  const {formatCondition} = useWeatherFormat();
  const conditionsStyle = useScrollFade(scrollOffset, COLLAPSED_FADE);
  const childrenStyle = useScrollFade(scrollOffset, EXPANDED_FADE);
  const textProps = {color: OVERLAY_STYLES[overlay].text, weight: 'black', allowFontScaling: false} as const;

  return (
    <Box height={TEXT_STYLES.body.lineHeight} overflow="hidden">
      {forecast.conditionsSource !== 'outdated' && (
        <Animated.View style={conditionsStyle} aria-hidden>
          {/* A condition that does not fit wraps onto a second line, which is clipped. */}
          <Row wrap justify="center" style={{columnGap: 4}}>
            <BodyText {...textProps}>{formatTemperature(forecast.temp)}</BodyText>
            <BodyText {...textProps}>{formatCondition(forecast.conditionCode, forecast.isDaylight)}</BodyText>
          </Row>
        </Animated.View>
      )}
      <Animated.View style={[StyleSheet.absoluteFill, {justifyContent: 'center'}, childrenStyle]}>{children}</Animated.View>
    </Box>
  );
}
