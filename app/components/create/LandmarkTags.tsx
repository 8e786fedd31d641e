import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {Chip, Tag} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {useLandmarkChoice} from '@veduta/app/hooks/useLandmarkChoice';
import {usePlaceDetails} from '@veduta/app/hooks/usePlaceDetails';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';

interface LandmarkTagsProps {
  city: City;
}

/** Says what the scene will show. In a suburb, it also offers the nearby city's landmarks. */
export function LandmarkTags({city}: LandmarkTagsProps): ReactElement {
  const intl = useIntl();
  const nearbyCity = usePlaceDetails(city).data?.nearbyCity;
  const {landmarks, usesNearbyCity, setUsesNearbyCity} = useLandmarkChoice(city);
  const chooseOwnTown = useCallback(() => setUsesNearbyCity(false), [setUsesNearbyCity]);
  const chooseNearbyCity = useCallback(() => setUsesNearbyCity(true), [setUsesNearbyCity]);
  return (
    <Box flex={1} gap={8}>
      <Row wrap gap={4}>
        {landmarks?.map(name => (
          <Tag key={name}>{name}</Tag>
        ))}
        {landmarks?.length === 0 && <Tag>{intl.formatMessage(SCENE_MESSAGES.regionalScene)}</Tag>}
      </Row>
      {nearbyCity && (
        <Row
          wrap
          gap={8}
          role="radiogroup"
          aria-label={intl.formatMessage({defaultMessage: 'What to draw', description: 'Screen reader label of the choice between a suburb and the city beside it'})}>
          <Chip
            size="medium"
            label={intl.formatMessage({defaultMessage: 'My town', description: 'Option: draw the user’s own suburb'})}
            isSelected={!usesNearbyCity}
            onPress={chooseOwnTown}
          />
          <Chip
            size="medium"
            label={intl.formatMessage({defaultMessage: '{city} landmarks', description: 'Option: draw the landmarks of the large city nearby'}, {city: nearbyCity.name})}
            isSelected={usesNearbyCity}
            onPress={chooseNearbyCity}
          />
        </Row>
      )}
    </Box>
  );
}
