import type {City} from '@veduta/app/cities/city';
import {buildWeatherLink} from '@veduta/app/links';
import {getWidgetArt, type WidgetArt, type WidgetPictures, type WidgetSize} from '@veduta/app/widgets/widgetArt';
import {formatWidgetWeather, type WidgetFormats, type WidgetWeather} from '@veduta/app/widgets/widgetWeather';
import type {Forecast} from '@veduta/domain/weather/forecast';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** All that a widget shows, already translated. A layout only arranges it. */
export interface WidgetContent {
  url: string;
  /** The screen reader's label. A widget without `weather` also displays it. */
  summary: string;
  art: Record<WidgetSize, WidgetArt>;
  weather?: WidgetWeather;
}

export interface WidgetInputs extends WidgetFormats {
  city: City | null;
  pictures: WidgetPictures;
}

function getArtBySize(pictures: WidgetPictures, phrase: WeatherPhrase | null): WidgetContent['art'] {
  return {small: getWidgetArt(pictures, phrase, 'small'), medium: getWidgetArt(pictures, phrase, 'medium'), large: getWidgetArt(pictures, phrase, 'large')};
}

/** Decides the content of the widgets of both platforms, for the moment that `forecast` was aged to. */
export function getWidgetContent({city, pictures, intl, formatter}: WidgetInputs, forecast: Forecast | null): WidgetContent {
  const url = buildWeatherLink(city?.id);
  if (!city || !forecast || forecast.conditionsSource === 'outdated') {
    const summary = city
      ? intl.formatMessage({defaultMessage: 'Open to refresh', description: 'Widget text when its weather is missing or too old'})
      : intl.formatMessage({defaultMessage: 'Choose a city', description: 'Widget text when the user has no city'});
    return {url, summary, art: getArtBySize(pictures, null)};
  }

  const weather = formatWidgetWeather({intl, formatter}, city, forecast);
  const {cityName, temperature, condition, highLow, alert, precipitationLine} = weather;
  const summary = [cityName, temperature, condition, highLow?.label, alert?.title, alert?.timing, precipitationLine].filter(Boolean).join(', ');
  return {url, summary, art: getArtBySize(pictures, forecast.phrase), weather};
}
