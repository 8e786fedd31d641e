import {defineMessages, type IntlShape} from 'react-intl';

export const COMMON_MESSAGES = defineMessages({
  back: {defaultMessage: 'Back', description: 'Button that returns to the previous screen'},
  cancel: {defaultMessage: 'Cancel', description: 'Button that abandons an action'},
  close: {defaultMessage: 'Close', description: 'Button that closes a screen or dialog'},
  notNow: {defaultMessage: 'Not now', description: 'Button that declines an offer'},
  openSettings: {defaultMessage: 'Open Settings', description: 'Button that opens the phone’s settings'},
  retry: {defaultMessage: 'Retry', description: 'Button that repeats a failed request'},
});

export const TAB_TITLES = defineMessages({
  Weather: {defaultMessage: 'Weather', description: 'Tab with the forecast; about 10 characters fit'},
  Create: {defaultMessage: 'Create', description: 'Tab where a scene is made; about 10 characters fit'},
  Gallery: {defaultMessage: 'Gallery', description: 'Tab with past scenes; about 10 characters fit'},
  Settings: {defaultMessage: 'Settings', description: 'Tab with preferences; about 10 characters fit'},
});

export function formatCreditCount(intl: IntlShape, count: number): string {
  return intl.formatMessage({defaultMessage: '{count, plural, one {# credit} other {# credits}}', description: 'An amount of credits'}, {count});
}
