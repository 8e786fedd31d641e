import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {requestCurrentCity} from '@veduta/app/cities/currentLocation';
import {ListRow} from '@veduta/app/components/content';
import {useLocationPermission} from '@veduta/app/hooks/useLocationPermission';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';

const PERMISSION_MESSAGES = defineMessages({
  granted: {defaultMessage: 'While using', description: 'Status of the location permission'},
  denied: {defaultMessage: 'Off', description: 'Status of the location permission'},
  undetermined: {defaultMessage: 'Not set', description: 'Status of the location permission before the user has been asked'},
});

export function LocationRow(): ReactElement {
  const intl = useIntl();
  const runtime = useRuntime();
  const {showError} = useToast();
  const openSettings = useOpenSettings();
  const {data: permission, refetch} = useLocationPermission();
  const {mutate} = useMutation({mutationFn: () => requestCurrentCity(runtime), onError: showError, onSettled: () => refetch()});
  const requestLocation = useCallback(() => mutate(), [mutate]);

  // iOS lists a permission in its settings only after the app has asked for it.
  const canPrompt = permission === 'undetermined';
  return (
    <ListRow
      icon="navigate-outline"
      title={intl.formatMessage({defaultMessage: 'Location', description: 'Setting: the location permission'})}
      value={permission && intl.formatMessage(PERMISSION_MESSAGES[permission])}
      isExternal={!canPrompt}
      onPress={canPrompt ? requestLocation : openSettings}
    />
  );
}
