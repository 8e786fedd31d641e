import {type ReactElement, useCallback, useRef} from 'react';
import {useIntl} from 'react-intl';
import type {AccessibilityActionEvent} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';

import {CityRow, type CityRowProps} from '@veduta/app/components/cities/CityRow';
import {Box, Icon, Touchable} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useCityActions} from '@veduta/app/hooks/useCityActions';
import {useServices} from '@veduta/app/hooks/useServices';
import {playHaptic} from '@veduta/app/utils/haptics';

const MIN_ACTION_WIDTH = 80;

const DRAG_HANDLE = (
  <Sortable.Handle style={{flex: 1, alignItems: 'center', justifyContent: 'center'}}>
    <Icon name="reorder-three-outline" color="mutedMark" />
  </Sortable.Handle>
);

interface SavedCityRowProps extends Pick<CityRowProps, 'city' | 'isCompact' | 'onSelect'> {
  /** Among the `cityCount` saved cities. */
  index: number;
  cityCount: number;
}

/** A `CityRow` that a swipe deletes and a drag moves. A screen reader has actions for both. */
export function SavedCityRow({city, index, cityCount, isCompact, onSelect}: SavedCityRowProps): ReactElement {
  const intl = useIntl();
  const {system} = useServices();
  const {moveCity, removeCity} = useCityActions();
  const deleteCity = useCallback(() => {
    playHaptic('impact');
    removeCity(city.id);
  }, [city.id, removeCity]);
  const deleteLabel = intl.formatMessage({defaultMessage: 'Delete {city}', description: 'Screen reader label of the button that deletes a saved city'}, {city: city.place.name});

  const actions = [
    index > 0 && {name: 'moveUp', label: intl.formatMessage({defaultMessage: 'Move up', description: 'Screen reader action that reorders a saved city'})},
    index < cityCount - 1 && {name: 'moveDown', label: intl.formatMessage({defaultMessage: 'Move down', description: 'Screen reader action that reorders a saved city'})},
    {name: 'delete', label: deleteLabel},
  ].filter(action => action !== false);
  const handleAction = useCallback(
    ({nativeEvent: {actionName}}: AccessibilityActionEvent) => {
      if (actionName === 'delete') return deleteCity();
      const newIndex = actionName === 'moveUp' ? index - 1 : index + 1;
      moveCity(city.id, newIndex);
      system.announceText(
        intl.formatMessage(
          {defaultMessage: 'Position {position} of {cityCount}', description: 'Screen reader announcement after a city has moved'},
          {position: newIndex + 1, cityCount},
        ),
      );
    },
    [city.id, cityCount, deleteCity, index, intl, moveCity, system],
  );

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
      <CityRow
        city={city}
        isCompact={isCompact}
        onSelect={selectUnlessSwiped}
        dragHandle={cityCount > 1 && DRAG_HANDLE}
        accessibilityActions={actions}
        onAccessibilityAction={handleAction}
      />
    </Swipeable>
  );
}
