import {defineMessage} from 'react-intl';

export const WEATHER_SERVICE_NAME = 'Apple Weather';

export const WEATHER_MESSAGES = {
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
  checking: defineMessage({defaultMessage: 'Checking…', description: 'Some weather data is loading'}),
  useMyLocation: defineMessage({defaultMessage: 'Use my location', description: 'Button that shows the weather where the user is'}),
  searchForCity: defineMessage({defaultMessage: 'Search for a city', description: 'Button that opens the city search, and the label of its field'}),
};
