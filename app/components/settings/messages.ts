import {defineMessages} from 'react-intl';

/** Each is both a row in Settings and the title of the screen that it opens. */
export const SETTINGS_TITLES = defineMessages({
  ReminderTime: {defaultMessage: 'Reminder time', description: 'Setting: when the morning reminder arrives'},
  WidgetCity: {defaultMessage: 'Widget city', description: 'Setting: the city that widgets show'},
  Terms: {defaultMessage: 'Terms of use', description: 'Title of a legal page'},
  Privacy: {defaultMessage: 'Privacy', description: 'Title of a legal page'},
  Licenses: {defaultMessage: 'Licenses', description: 'Title of the page that credits data sources and fonts'},
});
