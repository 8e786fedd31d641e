import {defineMessage, defineMessages} from 'react-intl';

export const CHANNEL_MESSAGES = defineMessages({
  reminders: {defaultMessage: 'Morning reminder', description: 'Name of the daily notification with the forecast'},
  alerts: {defaultMessage: 'Weather alerts', description: 'Name of the notifications of official weather alerts'},
});

export const ALERT_DELAY_MESSAGE = defineMessage({
  defaultMessage: 'Alerts arrive when your phone lets Veduta refresh, which can be hours late. Don’t rely on them for your safety.',
  description: 'Under the switch for weather alert notifications',
});
