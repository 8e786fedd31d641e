import {defineMessage, defineMessages, type IntlShape, type TypedMessageDescriptor} from 'react-intl';

import {RequestError, type RequestErrorCode} from '@veduta/app/network/requestError';

const ERROR_MESSAGES: Partial<Record<RequestErrorCode, TypedMessageDescriptor>> = defineMessages({
  unreachable: {defaultMessage: 'Couldn’t reach Veduta. Check your connection.', description: 'Error: the server did not respond'},
  insufficient_credits: {defaultMessage: 'You don’t have enough credits.', description: 'Error: the balance is below the cost'},
  not_found: {defaultMessage: 'That’s no longer available.', description: 'Error: the requested item does not exist'},
  place_not_found: {defaultMessage: 'We couldn’t find a town here. Search for one instead.', description: 'Error: no town is near the location'},
  cost_changed: {defaultMessage: 'The cost has changed. Check it and try again.', description: 'Error: the cost in credits is higher than the one shown'},
  invalid_proof: {defaultMessage: 'We couldn’t confirm this with the store.', description: 'Error: the server refused the store’s proof of purchase'},
  unsupported_store: {defaultMessage: 'Purchases from this store aren’t supported.', description: 'Error: the server cannot check this store’s purchases'},
  too_many_jobs: {defaultMessage: 'Wait for a scene to finish before starting another.', description: 'Error: too many of the user’s scenes are being drawn'},
  rate_limited: {defaultMessage: 'Too many tries. Wait a little and try again.', description: 'Error: too many requests'},
  weather_unavailable: {defaultMessage: 'The weather service isn’t answering. Try again soon.', description: 'Error: the weather provider failed'},
  queue_full: {defaultMessage: 'We’re very busy right now. You weren’t charged.', description: 'Error: too many scenes are waiting to be drawn'},
  video_unavailable: {defaultMessage: 'Videos aren’t available right now. You weren’t charged.', description: 'Error: the server cannot make videos'},
});

const FALLBACK_MESSAGE = defineMessage({defaultMessage: 'Something went wrong. Please try again.', description: 'Error with no more specific message'});

/** Formats an error for the user. The server's own message is never shown, because it is not translated. */
export function formatError(intl: IntlShape, error: unknown): string {
  const message = error instanceof RequestError ? ERROR_MESSAGES[error.code] : undefined;
  return intl.formatMessage(message ?? FALLBACK_MESSAGE);
}
