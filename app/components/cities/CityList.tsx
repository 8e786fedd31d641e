import {Fragment, memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {hasUserPosition} from '@veduta/app/cities/city';
import {CityRow} from '@veduta/app/components/cities/CityRow';
import {LocationPrompt} from '@veduta/app/components/cities/LocationPrompt';
import {SavedCityRow} from '@veduta/app/components/cities/SavedCityRow';
import {Footnote, Section} from '@veduta/app/components/content';
import {Box, Separator} from '@veduta/app/components/core';
import {useCities} from '@veduta/app/hooks/useCities';
import {GUTTER} from '@veduta/app/theme';

/** Rows reach the screen's edges, so that a swipe reveals its button there. */
const FULL_WIDTH_STYLE = {marginHorizontal: -GUTTER};

/** Memoized, so that typing in the search field does not render every city again. */
export const CityList = memo(function CityList({onSelect}: {onSelect: (cityId: string) => void}): ReactElement {
  const intl = useIntl();
  const cities = useCities();
  const currentCity = cities.find(city => city.isCurrentLocation);
  const savedCities = cities.filter(city => !city.isCurrentLocation);
  const locationTitle =
    currentCity?.fixLimitation === 'expired'
      ? intl.formatMessage({defaultMessage: 'Last known location', description: 'Heading in the city picker after a one-time location permission has ended'})
      : intl.formatMessage({defaultMessage: 'Current location', description: 'Heading in the city picker'});

  return (
    <>
      <Section title={locationTitle} gap={0} paddingTop={16} paddingBottom={8}>
        {currentCity && (
          <Box style={FULL_WIDTH_STYLE}>
            <CityRow city={currentCity} onSelect={onSelect} />
          </Box>
        )}
        {!cities.some(hasUserPosition) && <LocationPrompt />}
      </Section>
      {savedCities.length > 0 && (
        <>
          <Section title={intl.formatMessage({defaultMessage: 'Saved cities', description: 'Heading in the city picker'})} gap={0} paddingTop={16} paddingBottom={0}>
            {savedCities.map((city, index) => (
              <Fragment key={city.id}>
                {index > 0 && <Separator />}
                <Box style={FULL_WIDTH_STYLE}>
                  <SavedCityRow city={city} onSelect={onSelect} />
                </Box>
              </Fragment>
            ))}
          </Section>
          <Footnote>{intl.formatMessage({defaultMessage: 'Swipe left to delete a city. Its scenes stay.', description: 'Hint under the saved cities'})}</Footnote>
        </>
      )}
    </>
  );
});
