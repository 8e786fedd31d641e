import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';

import {CURRENT_CITY_ID} from '@veduta/app/cities/city';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useShowCity} from '@veduta/app/hooks/useShowCity';
import {formatError} from '@veduta/app/lang/errorMessages';

interface LocationRequest {
  requestLocation: () => void;
  isLocating: boolean;
  /** True once a request has ended without a city. */
  hasFailed: boolean;
  /** Why the last request found no city although the permission was granted. */
  errorMessage: string | null;
}

/** The "Use my location" action. It shows the current city on success. */
export function useLocationRequest(onDenied: () => void): LocationRequest {
  const intl = useIntl();
  const {currentLocation} = useRuntime();
  const showCity = useShowCity();
  const [hasFailed, setHasFailed] = useState(false);
  const {mutate, isPending, data: result, error} = useMutation({mutationFn: currentLocation.requestCurrentCity});

  const requestLocation = useCallback(() => {
    mutate(undefined, {
      onSettled(newResult) {
        setHasFailed(newResult !== 'located');
        if (newResult === 'located') showCity(CURRENT_CITY_ID);
        if (newResult === 'denied') onDenied();
      },
    });
  }, [mutate, onDenied, showCity]);

  const noFixMessage = intl.formatMessage({
    defaultMessage: 'We couldn’t find where you are. Try again, or search for your city.',
    description: 'Error: the phone gave no position',
  });
  return {requestLocation, isLocating: isPending, hasFailed, errorMessage: result === 'noFix' ? noFixMessage : error && formatError(intl, error)};
}
