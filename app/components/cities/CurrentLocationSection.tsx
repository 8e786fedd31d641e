import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {CURRENT_CITY_ID, isLastKnownLocation} from '@veduta/app/cities/city';
import {CityRow, type CityRowProps} from '@veduta/app/components/cities/CityRow';
import {Button, ErrorText, ListRow} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {useCity} from '@veduta/app/hooks/useCities';
import {useLocationPermission} from '@veduta/app/hooks/useLocationPermission';
import {useLocationRequest} from '@veduta/app/hooks/useLocationRequest';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {GUTTER} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';

/** Offers to locate the user while the app has no position. After a refusal it links to the system settings instead of asking again. */
export function CurrentLocationSection({isCompact, onSelect}: Pick<CityRowProps, 'isCompact' | 'onSelect'>): ReactElement {
  const intl = useIntl();
  const city = useCity(CURRENT_CITY_ID);
  const {permission, reloadPermission} = useLocationPermission();
  const {requestLocation, isLocating, errorMessage} = useLocationRequest(onSelect, reloadPermission);
  const openSettings = useOpenSettings();
  const needsPosition = !city || isLastKnownLocation(city);

  return (
    <Box background="surface">
      {city && <CityRow city={city} isCompact={isCompact} onSelect={onSelect} />}
      {needsPosition && permission === 'denied' && (
        <Box paddingX={GUTTER}>
          <ListRow
            title={intl.formatMessage(COMMON_MESSAGES.openSettings)}
            subtitle={intl.formatMessage({defaultMessage: 'Location is off for Veduta.', description: 'Shown in the city picker when the location permission is denied'})}
            icon="navigate-outline"
            tone="accent"
            isExternal
            onPress={openSettings}
          />
        </Box>
      )}
      {needsPosition && permission !== 'denied' && (
        <Box gap={8} paddingX={GUTTER} paddingTop={4} paddingBottom={12}>
          <Button label={intl.formatMessage(WEATHER_MESSAGES.useMyLocation)} variant="outline" icon="navigate-outline" isBusy={isLocating} onPress={requestLocation} />
          {errorMessage !== null && <ErrorText>{errorMessage}</ErrorText>}
        </Box>
      )}
    </Box>
  );
}
