import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import {Screen, TextButton} from '@veduta/app/components/content';
import {EmptyGallery} from '@veduta/app/components/gallery/EmptyGallery';
import {GalleryContext} from '@veduta/app/components/gallery/galleryContext';
import {GalleryFilters} from '@veduta/app/components/gallery/GalleryFilters';
import {GalleryGrid} from '@veduta/app/components/gallery/GalleryGrid';
import {GalleryHeader} from '@veduta/app/components/gallery/GalleryHeader';
import {NoMatchingScenes} from '@veduta/app/components/gallery/NoMatchingScenes';
import {OnThisDay} from '@veduta/app/components/gallery/OnThisDay';
import {SelectionBar} from '@veduta/app/components/gallery/selection/SelectionBar';
import {useSavedScenes, useSceneJobs} from '@veduta/app/hooks/useScenes';
import {useSelection} from '@veduta/app/hooks/useSelection';
import {TAB_TITLES} from '@veduta/app/lang/commonMessages';
import type {TabScreenProps} from '@veduta/app/routes';
import {formatSelectedCount, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {type GalleryFilter, isFilterActive, listScenePlaces, matchesFilter} from '@veduta/app/scenes/rules/gallery';

export function GalleryScreen({navigation}: TabScreenProps<'Gallery'>): ReactElement {
  const intl = useIntl();
  const allScenes = useSavedScenes();
  const allJobs = useSceneJobs();
  const places = useMemo(() => listScenePlaces(allScenes), [allScenes]);
  const [chosenFilter, setChosenFilter] = useState<GalleryFilter>({});
  // The city filter lapses when the last scene of its city is deleted.
  const filter = useMemo(() => ({...chosenFilter, placeId: places.find(place => place.id === chosenFilter.placeId)?.id}), [chosenFilter, places]);
  const scenes = useMemo(() => allScenes.filter(scene => matchesFilter(scene, filter)), [allScenes, filter]);
  const jobs = allJobs.filter(job => matchesFilter(job, filter));
  const clearFilter = useCallback(() => setChosenFilter({}), []);
  const openRecap = useCallback(() => navigation.navigate('Recap', {placeId: filter.placeId}), [navigation, filter.placeId]);

  const {selectedIds, startSelection, setSelected, endSelection} = useSelection();
  // An action never reaches a scene that the filter hides.
  const selectedScenes = useMemo(() => selectedIds && scenes.filter(scene => selectedIds.has(scene.id)), [scenes, selectedIds]);
  const deselectScenes = useCallback((sceneIds: string[]) => setSelected(sceneIds, false), [setSelected]);
  const galleryState = useMemo(() => ({filter, selectedIds, setSelected}), [filter, selectedIds, setSelected]);

  return (
    <Screen background="surface">
      {selectedScenes ? (
        <GalleryHeader title={formatSelectedCount(intl, selectedScenes.length)}>
          <TextButton label={intl.formatMessage({defaultMessage: 'Done', description: 'Button that ends selecting scenes'})} onPress={endSelection} />
        </GalleryHeader>
      ) : (
        <GalleryHeader title={intl.formatMessage(TAB_TITLES.Gallery)}>
          {scenes.length > 0 && (
            <>
              <TextButton label={intl.formatMessage(SCENE_MESSAGES.makeRecap)} onPress={openRecap} />
              <TextButton label={intl.formatMessage({defaultMessage: 'Select', description: 'Button that starts selecting scenes; keep it short'})} onPress={startSelection} />
            </>
          )}
        </GalleryHeader>
      )}
      {allScenes.length + allJobs.length === 0 ? (
        <EmptyGallery />
      ) : (
        <GalleryContext value={galleryState}>
          <GalleryGrid jobs={jobs} scenes={scenes} hasFeaturedRows={!isFilterActive(filter)}>
            <OnThisDay scenes={scenes} />
            <GalleryFilters places={places} filter={filter} onChange={setChosenFilter} />
            {scenes.length + jobs.length === 0 && <NoMatchingScenes filter={filter} onClearFilter={clearFilter} />}
          </GalleryGrid>
        </GalleryContext>
      )}
      {selectedScenes && <SelectionBar scenes={selectedScenes} onDone={endSelection} onDeselect={deselectScenes} />}
    </Screen>
  );
}
