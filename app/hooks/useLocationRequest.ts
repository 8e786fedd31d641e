import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';

import {CURRENT_CITY_ID} from '@veduta/app/cities/city';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {formatError} from '@veduta/app/lang/errorMessages';

interface LocationRequest {
  requestLocation: () => void;
  isLocating: boolean;
  /** True once a request has ended without a city. */
  hasFailed: boolean;
  /** Why the last request found no city although the permission was granted. */
  errorMessage: string | null;
}

/** The "Use my location" action. Neither callback runs once the component has unmounted, so call it from one that outlives the button. */
export function useLocationRequest(onLocated: (cityId: string) => void, onDenied: () => void): LocationRequest {
  const intl = useIntl();
  const {currentLocation} = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);
  const {mutate, isPending, data: result, error} = useMutation({mutationFn: currentLocation.requestCurrentCity});

  const requestLocation = useCallback(() => {
    mutate(undefined, {
      onSettled(newResult) {
        setHasFailed(newResult !== 'located');
        if (newResult === 'located') onLocated(CURRENT_CITY_ID);
        if (newResult === 'denied') onDenied();
      },
    });
  }, [mutate, onDenied, onLocated]);

  const noFixMessage = intl.formatMessage({
    defaultMessage: 'We couldn’t find where you are. Try again, or search for your city.',
    description: 'Error: the phone gave no position',
  });
  return {requestLocation, isLocating: isPending, hasFailed, errorMessage: result === 'noFix' ? noFixMessage : error && formatError(intl, error)};
}
