import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {ListRow} from '@veduta/app/components/content';
import {useLocationPermission} from '@veduta/app/hooks/useLocationPermission';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';

const PERMISSION_MESSAGES = defineMessages({
  granted: {defaultMessage: 'While using', description: 'Status of the location permission'},
  denied: {defaultMessage: 'Off', description: 'Status of the location permission'},
  undetermined: {defaultMessage: 'Not set', description: 'Status of the location permission before the user has been asked'},
});

export function LocationRow(): ReactElement {
  const intl = useIntl();
  const openSettings = useOpenSettings();
  const {permission, requestPermission} = useLocationPermission();

  // iOS lists a permission in its settings only after the app has asked for it.
  const canPrompt = permission === 'undetermined';
  return (
    <ListRow
      icon="navigate-outline"
      title={intl.formatMessage({defaultMessage: 'Location', description: 'Setting: the location permission'})}
      value={permission && intl.formatMessage(PERMISSION_MESSAGES[permission])}
      isExternal={!canPrompt}
      onPress={canPrompt ? requestPermission : openSettings}
    />
  );
}
