import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ChipChoice, Screen, ScreenHeader, TextButton} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {EmptyGallery} from '@veduta/app/components/gallery/EmptyGallery';
import {GalleryGrid} from '@veduta/app/components/gallery/GalleryGrid';
import {OnThisDay} from '@veduta/app/components/gallery/OnThisDay';
import {useSavedScenes, useSceneJobs} from '@veduta/app/hooks/useScenes';
import {TAB_TITLES} from '@veduta/app/lang/commonMessages';
import type {TabScreenProps} from '@veduta/app/routes';
import {formatSceneCount, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {filterByPlace, listScenePlaces} from '@veduta/app/scenes/rules/gallery';

export function GalleryScreen({navigation}: TabScreenProps<'Gallery'>): ReactElement {
  const intl = useIntl();
  const allScenes = useSavedScenes();
  const allJobs = useSceneJobs();
  const places = useMemo(() => listScenePlaces(allScenes), [allScenes]);
  const [chosenPlaceId, setChosenPlaceId] = useState<string>();
  // The filter lapses when the last scene of its city is deleted.
  const placeId = places.find(place => place.id === chosenPlaceId)?.id;
  const scenes = useMemo(() => filterByPlace(allScenes, placeId), [allScenes, placeId]);
  const jobs = useMemo(() => filterByPlace(allJobs, placeId), [allJobs, placeId]);
  const openRecap = useCallback(() => navigation.navigate('Recap', {placeId}), [navigation, placeId]);

  const filterLabel = intl.formatMessage({defaultMessage: 'Filter by city', description: 'Screen reader label of the Gallery’s city filter'});
  const filterOptions = [
    {value: undefined, label: intl.formatMessage({defaultMessage: 'All cities', description: 'Gallery filter that shows every scene'})},
    ...places.map(place => ({value: place.id, label: place.name})),
  ];
  return (
    <Screen background="surface">
      <ScreenHeader title={intl.formatMessage(TAB_TITLES.Gallery)}>
        {scenes.length > 0 && <TextButton label={intl.formatMessage(SCENE_MESSAGES.makeRecap)} onPress={openRecap} />}
      </ScreenHeader>
      {scenes.length + jobs.length === 0 ? (
        <EmptyGallery />
      ) : (
        <GalleryGrid jobs={jobs} scenes={scenes}>
          <OnThisDay scenes={scenes} />
          <Box paddingTop={12} paddingBottom={6}>
            <ChipChoice label={filterLabel} options={filterOptions} selectedValue={placeId} onSelect={setChosenPlaceId} note={formatSceneCount(intl, scenes.length)} />
          </Box>
        </GalleryGrid>
      )}
    </Screen>
  );
}
