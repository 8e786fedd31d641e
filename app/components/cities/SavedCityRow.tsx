import {type ReactElement, useCallback, useRef} from 'react';
import {useIntl} from 'react-intl';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {CityRow, type CityRowProps} from '@veduta/app/components/cities/CityRow';
import {Box, Icon, Touchable} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useCityActions} from '@veduta/app/hooks/useCityActions';
import {playHaptic} from '@veduta/app/utils/haptics';

const MIN_ACTION_WIDTH = 80;

/** A `CityRow` that a swipe, or a screen reader action, deletes. */
export function SavedCityRow({city, onSelect}: CityRowProps): ReactElement {
  const intl = useIntl();
  const {removeCity} = useCityActions();
  const deleteCity = useCallback(() => {
    playHaptic('impact');
    removeCity(city.id);
  }, [city.id, removeCity]);
  const deleteLabel = intl.formatMessage({defaultMessage: 'Delete {city}', description: 'Screen reader label of the button that deletes a saved city'}, {city: city.place.name});

  // The release of a swipe, and the tap that closes an open row, must not select the city.
  const isSwiped = useRef(false);
  const handleSwipeStart = useCallback(() => void (isSwiped.current = true), []);
  const handleSwipeClose = useCallback(() => void (isSwiped.current = false), []);
  const selectUnlessSwiped = useCallback(
    (cityId: string) => {
      if (!isSwiped.current) onSelect(cityId);
    },
    [onSelect],
  );

  const renderDeleteButton = useCallback(
    () => (
      <Touchable label={deleteLabel} onPress={deleteCity}>
        <Box flex={1} align="center" justify="center" gap={2} paddingX={8} background="danger" style={{minWidth: MIN_ACTION_WIDTH}}>
          <Icon name="trash-outline" color="onAccent" />
          <SmallText color="onAccent" weight="bold">
            {intl.formatMessage({defaultMessage: 'Delete', description: 'Button that deletes a saved city'})}
          </SmallText>
        </Box>
      </Touchable>
    ),
    [deleteCity, deleteLabel, intl],
  );

  return (
    <Swipeable renderRightActions={renderDeleteButton} overshootRight={false} onSwipeableOpenStartDrag={handleSwipeStart} onSwipeableClose={handleSwipeClose}>
      <CityRow city={city} onSelect={selectUnlessSwiped} accessibilityActions={[{name: 'delete', label: deleteLabel}]} onAccessibilityAction={deleteCity} />
    </Swipeable>
  );
}
