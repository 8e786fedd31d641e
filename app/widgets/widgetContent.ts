import type {IntlShape} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import type {Formatter} from '@veduta/app/lang/formatter';
import {buildWeatherLink} from '@veduta/app/links';
import {getSkyThemeName} from '@veduta/app/theme/skyThemes';
import {type ConditionIconName, getConditionIconName} from '@veduta/app/weather/conditionIcons';
import {createWeatherFormat} from '@veduta/app/weather/weatherFormat';
import {WEATHER_MESSAGES, WEATHER_SERVICE_NAME} from '@veduta/app/weather/weatherMessages';
import {buildTownPicture, PLACEHOLDER_PICTURE, type WidgetPicture} from '@veduta/app/widgets/widgetPicture';
import type {Forecast} from '@veduta/domain/weather/forecast';

export interface WidgetWeather {
  cityName: string;
  temperature: string;
  condition: string;
  iconName: ConditionIconName;
  highLow: string;
  /** The time of an observation, or the word "Forecast", followed by the provider's name. */
  attribution: string;
}

/** All that a widget shows, already translated. A layout only arranges it. */
export interface WidgetContent extends WidgetPicture {
  url: string;
  /** The screen reader's label. A widget without `weather` also displays it. */
  summary: string;
  weather?: WidgetWeather;
}

export interface WidgetInputs {
  city: City | null;
  /** The city's latest scene. */
  scenePicture: WidgetPicture | null;
  intl: IntlShape;
  formatter: Formatter;
}

/** Decides the content of the widgets of both platforms, for the moment that `forecast` was aged to. */
export function getWidgetContent({city, scenePicture, intl, formatter}: WidgetInputs, forecast: Forecast | null): WidgetContent {
  const url = buildWeatherLink(city?.id);
  if (!city) {
    return {...PLACEHOLDER_PICTURE, url, summary: intl.formatMessage({defaultMessage: 'Choose a city', description: 'Widget text when the user has no city'})};
  }
  if (!forecast?.today || forecast.conditionsSource === 'outdated') {
    return {...PLACEHOLDER_PICTURE, url, summary: intl.formatMessage({defaultMessage: 'Open to refresh', description: 'Widget text when its weather is missing or too old'})};
  }

  const range = {high: formatter.formatTemperature(forecast.today.high), low: formatter.formatTemperature(forecast.today.low)};
  const basis =
    forecast.conditionsSource === 'observation'
      ? formatter.formatTime(forecast.fetchedAt)
      : intl.formatMessage({defaultMessage: 'Forecast', description: 'Widget text: the temperature was forecast, not observed'});
  const weather: WidgetWeather = {
    cityName: city.place.name,
    temperature: formatter.formatTemperature(forecast.temp),
    condition: createWeatherFormat(intl).formatCondition(forecast.conditionCode, forecast.isDaylight),
    iconName: getConditionIconName(forecast.conditionCode, forecast.isDaylight),
    highLow: intl.formatMessage({defaultMessage: 'H {high} L {low}', description: 'Widget text: the high and low temperature. One character fits before each'}, range),
    attribution: `${basis} · ${WEATHER_SERVICE_NAME}`,
  };
  return {
    ...(scenePicture ?? buildTownPicture(getSkyThemeName(forecast.phrase))),
    url,
    summary: [weather.cityName, weather.temperature, weather.condition, intl.formatMessage(WEATHER_MESSAGES.highLowLabel, range)].join(', '),
    weather,
  };
}
