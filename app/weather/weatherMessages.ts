import {defineMessages} from 'react-intl';

export const WEATHER_MESSAGES = defineMessages({
  now: {defaultMessage: 'Now', description: 'The current hour or minute of a forecast; about 6 characters fit'},
  highLow: {defaultMessage: 'H {high}\u2002L {low}', description: 'The high and low temperature of a day, abbreviated'},
  highLowLabel: {defaultMessage: 'high {high}, low {low}', description: 'Screen reader text for the high and low temperature of a day'},
  updated: {defaultMessage: 'Updated {time}', description: 'When the weather was fetched. The time may include a date'},
  cityTime: {defaultMessage: '{city} time', description: 'Says that the times on the screen are in the time zone of the city'},
  useMyLocation: {defaultMessage: 'Use my location', description: 'Button that shows the weather where the user is'},
  searchForCity: {defaultMessage: 'Search for a city', description: 'Button that opens the city search, and the label of its field'},
});
