import {defineMessages} from 'react-intl';

export const CHANNEL_MESSAGES = defineMessages({
  reminders: {defaultMessage: 'Morning reminder', description: 'Name of the daily notification with the forecast'},
  rain: {defaultMessage: 'Rain warning', description: 'Name of the notification shortly before rain or snow'},
  alerts: {defaultMessage: 'Weather alerts', description: 'Name of the notifications of official weather alerts'},
});
