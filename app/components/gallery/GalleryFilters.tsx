import {type ReactElement, useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {formatDistinctPlaceName} from '@veduta/app/cities/placeNames';
import {ChipFace} from '@veduta/app/components/content/Chip';
import {type ChoiceProps, toMenuItems} from '@veduta/app/components/content/choice';
import {Box, Touchable} from '@veduta/app/components/core';
import {usePlatformControls} from '@veduta/app/components/platform/platformControls';
import {STYLE_NAMES} from '@veduta/app/scenes/messages';
import type {GalleryFilter} from '@veduta/app/scenes/rules/gallery';
import {GUTTER, HEIGHTS, MIN_TARGET_SIZE} from '@veduta/app/theme';
import type {Place} from '@veduta/domain/place';
import {type Style, STYLES} from '@veduta/domain/sceneOptions';

const MESSAGES = defineMessages({
  city: {defaultMessage: 'Filter by city', description: 'Screen reader label of the Gallery’s city filter'},
  allCities: {defaultMessage: 'All cities', description: 'Gallery filter that shows the scenes of every city'},
  style: {defaultMessage: 'Filter by style', description: 'Screen reader label of the Gallery’s style filter'},
  allStyles: {defaultMessage: 'All styles', description: 'Gallery filter that shows the scenes of every style'},
  favorites: {defaultMessage: 'Favorites', description: 'Gallery filter that shows the scenes marked with a heart'},
});

const TARGET_PADDING = (MIN_TARGET_SIZE - HEIGHTS.chip) / 2;

/** Its first option, with the value undefined, turns the filter off. */
function FilterMenu<Value>({label, options, selectedValue, onSelect}: ChoiceProps<Value | undefined>): ReactElement {
  const {Menu} = usePlatformControls();
  const selectedLabel = options.find(option => option.value === selectedValue)?.label ?? '';
  return (
    <Menu label={`${label}, ${selectedLabel}`} items={toMenuItems({options, selectedValue, onSelect})}>
      <Box paddingY={TARGET_PADDING}>
        <ChipFace size="medium" label={selectedLabel} trailingIcon="chevron-down" isSelected={selectedValue !== undefined} />
      </Box>
    </Menu>
  );
}

interface GalleryFiltersProps {
  /** Every place that has a scene. */
  places: Place[];
  filter: GalleryFilter;
  onChange: (filter: GalleryFilter) => void;
}

export function GalleryFilters({places, filter, onChange}: GalleryFiltersProps): ReactElement {
  const intl = useIntl();
  const showsFavorites = filter.isFavorite ?? false;
  const selectPlace = useCallback((placeId?: string) => onChange({...filter, placeId}), [onChange, filter]);
  const selectStyle = useCallback((style?: Style) => onChange({...filter, style}), [onChange, filter]);
  const toggleFavorites = useCallback(() => onChange({...filter, isFavorite: filter.isFavorite ? undefined : true}), [onChange, filter]);

  const placeOptions = [
    {value: undefined, label: intl.formatMessage(MESSAGES.allCities)},
    ...places.map(place => ({value: place.id, label: formatDistinctPlaceName(intl, place, places)})),
  ];
  const styleOptions = [{value: undefined, label: intl.formatMessage(MESSAGES.allStyles)}, ...STYLES.map(style => ({value: style, label: intl.formatMessage(STYLE_NAMES[style])}))];
  const favoritesLabel = intl.formatMessage(MESSAGES.favorites);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{gap: 8, paddingHorizontal: GUTTER}}>
      <FilterMenu label={intl.formatMessage(MESSAGES.city)} options={placeOptions} selectedValue={filter.placeId} onSelect={selectPlace} />
      <Touchable label={favoritesLabel} role="checkbox" aria-checked={showsFavorites} onPress={toggleFavorites} style={{paddingVertical: TARGET_PADDING}}>
        <ChipFace size="medium" label={favoritesLabel} icon={showsFavorites ? 'heart' : 'heart-outline'} isSelected={showsFavorites} />
      </Touchable>
      <FilterMenu label={intl.formatMessage(MESSAGES.style)} options={styleOptions} selectedValue={filter.style} onSelect={selectStyle} />
    </ScrollView>
  );
}
