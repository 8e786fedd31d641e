import {defineMessages, type IntlShape} from 'react-intl';

/** The messages that several credit components share. */
export const CREDIT_MESSAGES = defineMessages({
  credits: {defaultMessage: 'Credits', description: 'Title of the screen that shows and sells credits'},
  subscription: {defaultMessage: 'Subscription', description: 'The credits that come from the subscription'},
  pack: {defaultMessage: 'Pack', description: 'The credits that come from one-time packs'},
  recoveryCode: {defaultMessage: 'Recovery code', description: 'The code that brings credits and scenes to another phone'},
  enterRecoveryCode: {defaultMessage: 'Enter a recovery code', description: 'Row that opens the form for a recovery code'},
  showRecoveryCode: {defaultMessage: 'Show my recovery code', description: 'Button that opens the screen with the recovery code'},
  restore: {defaultMessage: 'Restore', description: 'Button that confirms bringing back credits and scenes'},
  dailyScenePaused: {defaultMessage: 'Daily scene is paused until you have credits', description: 'Shown while the Daily scene is on and the balance is 0'},
  staleBalance: {defaultMessage: 'Couldn’t refresh. This is your last known balance.', description: 'Shown when the balance failed to load'},
});

export function formatBalanceLabel(intl: IntlShape, count: number): string {
  return intl.formatMessage({defaultMessage: 'Balance: {count, plural, one {# credit} other {# credits}}', description: 'Screen reader label of the balance'}, {count});
}

export function formatPackName(intl: IntlShape, count: number): string {
  return intl.formatMessage({defaultMessage: 'Pack of {count, number}', description: 'Name of the one-time pack of credits'}, {count});
}
