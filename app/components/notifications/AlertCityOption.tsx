import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {getLocationMessage} from '@veduta/app/cities/messages';
import {CheckedThumbnail} from '@veduta/app/components/cities/CheckedThumbnail';
import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useStoredWeather} from '@veduta/app/hooks/useWeather';
import {getBodyFontScale} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';

const THUMBNAIL_SIZE = 74;
/** At the default text size. */
const MAX_NAME_WIDTH = 96;

export function AlertCityOption({city, name}: {city: City; name: string}): ReactElement {
  const intl = useIntl();
  const [mutedIds, setMutedIds] = usePreference('mutedAlertCityIds');
  const isChecked = !mutedIds.includes(city.id);
  const toggleCity = useCallback(() => setMutedIds(isChecked ? [...mutedIds, city.id] : mutedIds.filter(id => id !== city.id)), [city.id, isChecked, mutedIds, setMutedIds]);
  const coverageNote = useStoredWeather(city).forecast?.alertsStatus === 'unsupported' && intl.formatMessage(WEATHER_MESSAGES.notAvailable);
  const label = [name, city.isCurrentLocation && intl.formatMessage(getLocationMessage(city)), coverageNote].filter(Boolean).join(', ');

  return (
    <Touchable label={label} role="checkbox" aria-checked={isChecked} onPress={toggleCity}>
      <Box align="center" style={{maxWidth: MAX_NAME_WIDTH * getBodyFontScale()}}>
        <CheckedThumbnail city={city} size={THUMBNAIL_SIZE} mark={isChecked ? 'checked' : 'unchecked'} />
        <Row gap={2} paddingTop={4} style={{maxWidth: '100%'}}>
          {city.isCurrentLocation && <Icon name="navigate" color="accent" size={10} />}
          <CaptionText color={isChecked ? 'text' : 'textSecondary'} weight="bold" align="center" style={{flexShrink: 1}}>
            {name}
          </CaptionText>
        </Row>
        {coverageNote && (
          <CaptionText color="warning" align="center">
            {coverageNote}
          </CaptionText>
        )}
      </Box>
    </Touchable>
  );
}
