import {defineMessage, type IntlShape} from 'react-intl';

const WAIT_STEP_SECONDS = 5;

export const FAILURE_TITLE = defineMessage({defaultMessage: 'That one didn’t come out', description: 'Title shown when a scene failed'});

export function formatRetryWait(intl: IntlShape, seconds: number): string {
  return intl.formatMessage({defaultMessage: 'Try again in {seconds} s', description: 'A disabled button that counts down while the server is busy'}, {seconds});
}

/** Returns null for a wait that is too short to mention. */
export function formatExpectedWait(intl: IntlShape, seconds: number): string | null {
  if (seconds < WAIT_STEP_SECONDS) return null;
  return intl.formatMessage(
    {defaultMessage: 'Others are ahead of you. The wait is about {seconds} seconds.', description: 'Shown while a scene is queued; seconds is at least 5'},
    {seconds: Math.ceil(seconds / WAIT_STEP_SECONDS) * WAIT_STEP_SECONDS},
  );
}
