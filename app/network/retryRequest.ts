import {onlineManager} from '@tanstack/react-query';

import {hasErrorCode, isTransientError} from '@veduta/app/network/requestError';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Resolves after `delayMs`, or sooner if the phone reconnects. */
function waitForRetry(delayMs: number): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, delayMs);
    const unsubscribe = onlineManager.subscribe(isOnline => isOnline && stopWaiting());

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Repeats an idempotent request with exponential backoff, for as long as it fails transiently or meets a rate limit. */
export async function retryRequest<Result>(sendRequest: () => Promise<Result>, delayMs = FIRST_DELAY_MS): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!isTransientError(error) && !hasErrorCode(error, 'rate_limited', 'not_ready')) {
      throw error;
    }
    await waitForRetry(delayMs);
    return retryRequest(sendRequest, Math.min(2 * delayMs, MAX_DELAY_MS));
  }
}
