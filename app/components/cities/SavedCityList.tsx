import {type ReactElement, useCallback, useMemo} from 'react';
import {useIntl} from 'react-intl';
import type {ScrollView} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable, {type SortableGridDragEndParams, type SortableGridRenderItem} from 'react-native-sortables';

import type {City} from '@veduta/app/cities/city';
import type {CityRowProps} from '@veduta/app/components/cities/CityRow';
import {SavedCityRow} from '@veduta/app/components/cities/SavedCityRow';
import {Footnote} from '@veduta/app/components/content';
import {Box, Separator} from '@veduta/app/components/core';
import {useCities} from '@veduta/app/hooks/useCities';
import {useCityActions} from '@veduta/app/hooks/useCityActions';
import {GUTTER} from '@veduta/app/theme';
import {playHaptic} from '@veduta/app/utils/haptics';

const DRAGGED_SCALE = 1.02;

const playLiftHaptic = () => playHaptic('impact');
const playReorderHaptic = () => playHaptic('selection');

interface SavedCityListProps extends Pick<CityRowProps, 'isCompact' | 'onSelect'> {
  /** The view that scrolls when a drag reaches its edge. */
  scrollViewRef: AnimatedRef<ScrollView>;
}

export function SavedCityList({isCompact, onSelect, scrollViewRef}: SavedCityListProps): ReactElement | null {
  const intl = useIntl();
  const {moveCity} = useCityActions();
  const cities = useCities();
  const savedCities = useMemo(() => cities.filter(city => !city.isCurrentLocation), [cities]);
  const cityCount = savedCities.length;

  const handleDragEnd = useCallback(({fromIndex, toIndex}: SortableGridDragEndParams<City>) => moveCity(savedCities[fromIndex].id, toIndex), [moveCity, savedCities]);
  const renderCity = useCallback<SortableGridRenderItem<City>>(
    ({item, index}) => (
      <Box background="surface">
        <Box paddingX={GUTTER}>
          <Separator color={index > 0 ? 'divider' : 'transparent'} />
        </Box>
        <SavedCityRow city={item} index={index} cityCount={cityCount} isCompact={isCompact} onSelect={onSelect} />
      </Box>
    ),
    [cityCount, isCompact, onSelect],
  );

  if (cityCount === 0) return null;
  return (
    <>
      <Sortable.Grid
        data={savedCities}
        renderItem={renderCity}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={DRAGGED_SCALE}
        inactiveItemOpacity={1}
        onDragStart={playLiftHaptic}
        onOrderChange={playReorderHaptic}
        onDragEnd={handleDragEnd}
      />
      <Footnote>
        {cityCount > 1
          ? intl.formatMessage({defaultMessage: 'Drag to reorder. Swipe left to delete.', description: 'Hint under the saved cities'})
          : intl.formatMessage({defaultMessage: 'Swipe left to delete a city. Its scenes stay.', description: 'Hint under the saved cities'})}
      </Footnote>
    </>
  );
}
