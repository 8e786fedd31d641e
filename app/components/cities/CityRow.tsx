import {type ReactElement, useCallback} from 'react';

import type {City} from '@veduta/app/cities/city';
import {Box, Icon, Row, Touchable, type TouchableProps} from '@veduta/app/components/core';
import {HeadingText, MaxFontScaleContext, SmallText, TitleText} from '@veduta/app/components/text';
import {CityThumbnail} from '@veduta/app/components/town/CityThumbnail';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {useSelectedCity} from '@veduta/app/hooks/useCities';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeather} from '@veduta/app/hooks/useWeather';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {GUTTER, ICON_SIZES, MAX_FONT_SCALES} from '@veduta/app/theme';

const THUMBNAIL_SIZE = 64;

export interface CityRowProps extends Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  city: City;
  onSelect: (cityId: string) => void;
}

export function CityRow({city, onSelect, ...accessibilityProps}: CityRowProps): ReactElement {
  const {formatTemperature, formatTime} = useFormatter();
  const {formatCondition} = useWeatherFormat();
  const isSelected = useSelectedCity()?.id === city.id;
  const selectCity = useCallback(() => onSelect(city.id), [city.id, onSelect]);

  // The row has no room for an update time, so it omits conditions that no longer apply.
  const weather = useWeather(city);
  const forecast = weather.forecast?.conditionsSource === 'outdated' ? null : weather.forecast;
  const subtitle = forecast ? `${formatTime(forecast.localTime)} · ${formatCondition(forecast.conditionCode, forecast.isDaylight)}` : city.place.countryName;
  const temperature = forecast && formatTemperature(forecast.temp);

  return (
    <Box background="surface">
      <Touchable
        label={[city.place.name, subtitle, temperature].filter(Boolean).join(', ')}
        accessibilityState={{selected: isSelected}}
        onPress={selectCity}
        {...accessibilityProps}>
        <Row gap={12} paddingX={GUTTER} paddingY={8}>
          <CityThumbnail city={city} size={THUMBNAIL_SIZE} />
          <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
            <Box flex={1}>
              <Row gap={4}>
                <HeadingText style={{flexShrink: 1}}>{city.place.name}</HeadingText>
                {isSelected && <Icon name="checkmark-circle-outline" color="accent" size={ICON_SIZES.button} />}
              </Row>
              <SmallText color="textSecondary">{subtitle}</SmallText>
            </Box>
            {forecast && <ConditionIcon conditionCode={forecast.conditionCode} isDaylight={forecast.isDaylight} />}
            {forecast && <TitleText>{temperature}</TitleText>}
          </MaxFontScaleContext>
        </Row>
      </Touchable>
    </Box>
  );
}
