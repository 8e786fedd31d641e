import {defineMessages} from 'react-intl';

/** Each is both a row in Settings and the title of the screen that it opens. */
export const SETTINGS_TITLES = defineMessages({
  Notifications: {defaultMessage: 'Notifications', description: 'Heading in Settings'},
  QuietHours: {defaultMessage: 'Quiet hours', description: 'Setting: when rain warnings are not sent'},
  WidgetCity: {defaultMessage: 'Widget city', description: 'Setting: the city that widgets show'},
  Terms: {defaultMessage: 'Terms of use', description: 'Title of a legal page'},
  Privacy: {defaultMessage: 'Privacy', description: 'Title of a legal page'},
  Licenses: {defaultMessage: 'Licenses', description: 'Title of the page that credits data sources and fonts'},
});
