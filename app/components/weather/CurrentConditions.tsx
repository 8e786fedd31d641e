import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import Animated, {type SharedValue} from 'react-native-reanimated';

import {Box, Row} from '@veduta/app/components/core';
import {BodyText, HeadingText, HeroText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useScrollFade} from '@veduta/app/hooks/useScrollEffects';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {OVERLAY_STYLES, type OverlayColor, TEXT_STYLES} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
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

  return (
    <Animated.View style={fadeStyle}>
      <Row accessible wrap paddingX={20} paddingTop={2} style={{columnGap: 10}}>
        <HeroText color={color}>{formatTemperature(forecast.temp)}</HeroText>
        <Box flex={1} style={{minWidth: MIN_DETAILS_WIDTH}}>
          <HeadingText color={color}>{formatCondition(forecast.conditionCode, forecast.isDaylight)}</HeadingText>
          <BodyText color={color} weight="bold">
            {intl.formatMessage(
              {defaultMessage: 'Feels like {temperature}', description: 'The apparent temperature; about 16 characters fit'},
              {temperature: formatTemperature(forecast.feelsLike)},
            )}
          </BodyText>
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

export function CollapsedConditions({forecast, overlay, scrollOffset}: CurrentConditionsProps): ReactElement {
  const {formatTemperature} = useFormatter();
  const {formatCondition} = useWeatherFormat();
  const fadeStyle = useScrollFade(scrollOffset, COLLAPSED_FADE);
  const textProps = {color: OVERLAY_STYLES[overlay].text, allowFontScaling: false};

  return (
    <Animated.View style={fadeStyle} aria-hidden>
      {/* A condition that does not fit wraps onto a second line, which is clipped. */}
      <Row wrap justify="center" height={TEXT_STYLES.heading.lineHeight} overflow="hidden" style={{columnGap: 5}}>
        <HeadingText {...textProps}>{formatTemperature(forecast.temp)}</HeadingText>
        <HeadingText {...textProps}>{formatCondition(forecast.conditionCode, forecast.isDaylight)}</HeadingText>
      </Row>
    </Animated.View>
  );
}
