import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {PLACE_KIND_NAMES} from '@veduta/app/cities/messages';
import {formatPlaceArea} from '@veduta/app/cities/placeNames';
import {Box, Icon, type IconName, Row, Touchable} from '@veduta/app/components/core';
import {BodyText, CaptionText, SmallText} from '@veduta/app/components/text';
import {useCity} from '@veduta/app/hooks/useCities';
import {HEIGHTS, ICON_SIZES} from '@veduta/app/theme';
import type {DestinationKind, Place, PlaceResult} from '@veduta/domain/place';

const KIND_ICONS: Record<DestinationKind | 'town', IconName> = {
  town: 'location-outline',
  island: 'boat-outline',
  region: 'map-outline',
  park: 'leaf-outline',
  resort: 'bed-outline',
  airport: 'airplane-outline',
};

interface PlaceRowProps {
  place: PlaceResult;
  searchText: string;
  onSelect: (place: Place) => void;
}

export function PlaceRow({place, searchText, onSelect}: PlaceRowProps): ReactElement {
  const intl = useIntl();
  const isSaved = useCity(place.id) !== null;
  const selectPlace = useCallback(() => onSelect(place), [onSelect, place]);
  const details = place.kind ? [intl.formatMessage(PLACE_KIND_NAMES[place.kind]), formatPlaceArea(place)] : [formatPlaceArea(place)];
  const landmarksText = place.hasLandmarks
    ? intl.formatMessage({defaultMessage: 'Landmarks', description: 'Marks a search result whose scenes show its real landmarks'})
    : undefined;
  const matchLength = place.name.toLowerCase().startsWith(searchText.toLowerCase()) ? searchText.length : 0;

  return (
    <Touchable label={[place.name, ...details].join(', ')} accessibilityHint={landmarksText} onPress={selectPlace}>
      <Row gap={12} minHeight={HEIGHTS.row} paddingY={8}>
        <Icon name={KIND_ICONS[place.kind ?? 'town']} color="textSecondary" size={ICON_SIZES.button} />
        <Box flex={1}>
          <Row wrap style={{columnGap: 8}}>
            <BodyText style={{flexShrink: 1}}>
              <BodyText weight="black">{place.name.slice(0, matchLength)}</BodyText>
              {place.name.slice(matchLength)}
            </BodyText>
            {landmarksText && (
              <Row gap={4} paddingX={6} paddingY={2} radius="tag" background="tint">
                <Icon name="sparkles" color="accent" size={11} />
                <CaptionText color="accent" weight="bold">
                  {landmarksText}
                </CaptionText>
              </Row>
            )}
          </Row>
          <SmallText color="textSecondary">{details.join(' · ')}</SmallText>
        </Box>
        <Icon name={isSaved ? 'checkmark-circle-outline' : 'add-circle-outline'} color={isSaved ? 'textSecondary' : 'accent'} />
      </Row>
    </Touchable>
  );
}
