import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {clamp} from 'react-native-reanimated';

import {hasUserPosition} from '@veduta/app/cities/city';
import {Box, Icon, Row} from '@veduta/app/components/core';
import {useCities} from '@veduta/app/hooks/useCities';
import {OVERLAY_STYLES, type OverlayColor} from '@veduta/app/theme';

const MAX_DOT_COUNT = 7;
const SLOT_WIDTH = 14;
const LOCATION_ICON_SIZE = 12;
/** A small dot at either end means that more cities follow. */
const DOT_SIZES = {regular: 7, small: 4};
const INACTIVE_OPACITY = 0.4;

/** Shows the position of `cityId` among the user's cities, if there are several. */
export function CityDots({cityId, overlay}: {cityId: string; overlay?: OverlayColor}): ReactElement | null {
  const intl = useIntl();
  const cities = useCities();
  if (cities.length < 2) return null;

  const cityIndex = cities.findIndex(city => city.id === cityId);
  const startIndex = clamp(cityIndex - Math.floor(MAX_DOT_COUNT / 2), 0, Math.max(cities.length - MAX_DOT_COUNT, 0));
  const shownCities = cities.slice(startIndex, startIndex + MAX_DOT_COUNT);
  const truncatedEnds = [shownCities.at(0), shownCities.at(-1)].filter(city => city !== cities.at(0) && city !== cities.at(-1));
  const color = overlay ? OVERLAY_STYLES[overlay].text : 'text';
  const label = intl.formatMessage(
    {defaultMessage: 'City {number} of {count}', description: 'Screen reader label of the page dots on Weather'},
    {number: cityIndex + 1, count: cities.length},
  );

  return (
    <Row role="img" accessible aria-label={label} justify="center">
      {shownCities.map(city => {
        const size = truncatedEnds.includes(city) ? DOT_SIZES.small : DOT_SIZES.regular;
        return (
          <Box key={city.id} width={SLOT_WIDTH} align="center" style={{flexShrink: 1, opacity: city.id === cityId ? 1 : INACTIVE_OPACITY}}>
            {hasUserPosition(city) ? <Icon name="navigate" color={color} size={LOCATION_ICON_SIZE} /> : <Box width={size} height={size} radius="full" background={color} />}
          </Box>
        );
      })}
    </Row>
  );
}
