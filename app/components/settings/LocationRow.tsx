import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {ListRow} from '@veduta/app/components/content';
import {useLocationPermission} from '@veduta/app/hooks/useLocationPermission';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';

const PERMISSION_MESSAGES = defineMessages({
  granted: {defaultMessage: 'While using', description: 'Status of the location permission'},
  denied: {defaultMessage: 'Off', description: 'Status of the location permission'},
  undetermined: {defaultMessage: 'Ask first', description: 'Status of the location permission while the system would still ask'},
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
