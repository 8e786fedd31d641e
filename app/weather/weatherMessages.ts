import {defineMessage} from 'react-intl';

export const WEATHER_SERVICE_NAME = 'Apple Weather';

/** Replaces a value that the forecast lacks. */
export const MISSING_VALUE = '–';

export const WEATHER_MESSAGES = {
  feelsLike: defineMessage<{temperature: string}>({defaultMessage: 'Feels like {temperature}', description: 'The apparent temperature; about 16 characters fit'}),
  sunrise: defineMessage({defaultMessage: 'Sunrise', description: 'Label of the time of sunrise; about 10 characters fit'}),
  sunset: defineMessage({defaultMessage: 'Sunset', description: 'Label of the time of sunset; about 10 characters fit'}),
  noData: defineMessage({defaultMessage: 'No data', description: 'The forecast lacks a value'}),
  noneExpected: defineMessage({defaultMessage: 'None expected', description: 'Under a day’s amount of precipitation'}),
  uvIndex: defineMessage({defaultMessage: 'UV index', description: 'Title of a tile'}),
  now: defineMessage({defaultMessage: 'Now', description: 'The current hour or minute of a forecast; about 6 characters fit'}),
  highLow: defineMessage<{high: string; low: string}>({defaultMessage: 'H {high} · L {low}', description: 'The high and low temperature of a day, abbreviated'}),
  highLowLabel: defineMessage<{high: string; low: string}>({
    defaultMessage: 'high {high}, low {low}',
    description: 'The high and low temperature of a day, in a reminder or a screen reader text',
  }),
  updated: defineMessage<{time: string}>({defaultMessage: 'Updated {time}', description: 'When the weather was fetched. The time may include a date'}),
  cityTime: defineMessage<{city: string}>({defaultMessage: '{city} time', description: 'Says that the times on the screen are in the time zone of the city'}),
  untilFurtherNotice: defineMessage({defaultMessage: 'Until further notice', description: 'Replaces the end time of a weather alert that has none'}),
  notAvailable: defineMessage({defaultMessage: 'Not available here', description: 'The weather service has no such data for the region'}),
  couldNotCheck: defineMessage({defaultMessage: 'Couldn’t check', description: 'Some weather data failed to load or is too old'}),
  couldNotCheckAlerts: defineMessage({
    defaultMessage: 'Couldn’t check for updates',
    description: 'The latest weather alerts failed to load, so the stored ones may be out of date',
  }),
  checking: defineMessage({defaultMessage: 'Checking…', description: 'Some weather data is loading'}),
  useMyLocation: defineMessage({defaultMessage: 'Use my location', description: 'Button that shows the weather where the user is'}),
  searchForCity: defineMessage({defaultMessage: 'Search for a city', description: 'Button that opens the city search, and the label of its field'}),
};
