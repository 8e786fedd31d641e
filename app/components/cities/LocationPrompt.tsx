import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button, ErrorText, ListRow} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {useLocationPermission} from '@veduta/app/hooks/useLocationPermission';
import {useLocationRequest} from '@veduta/app/hooks/useLocationRequest';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';

/** Shown while the app has no position. After a refusal it links to the system settings instead of asking again. */
export function LocationPrompt(): ReactElement {
  const intl = useIntl();
  const {permission, reloadPermission} = useLocationPermission();
  const {requestLocation, isLocating, errorMessage} = useLocationRequest(reloadPermission);
  const openSettings = useOpenSettings();

  if (permission === 'denied') {
    return (
      <ListRow
        title={intl.formatMessage(COMMON_MESSAGES.openSettings)}
        subtitle={intl.formatMessage({defaultMessage: 'Location is off for Veduta.', description: 'Shown in the city picker when the location permission is denied'})}
        icon="navigate-outline"
        tone="accent"
        isExternal
        onPress={openSettings}
      />
    );
  }
  return (
    <Box gap={8} paddingY={8}>
      <Button label={intl.formatMessage(WEATHER_MESSAGES.useMyLocation)} variant="outline" icon="navigate-outline" isBusy={isLocating} onPress={requestLocation} />
      {errorMessage !== null && <ErrorText>{errorMessage}</ErrorText>}
    </Box>
  );
}
