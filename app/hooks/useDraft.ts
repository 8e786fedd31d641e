import {useCallback} from 'react';
import {useStore} from 'zustand';

import type {City} from '@veduta/app/cities/city';
import type {PlacePicks} from '@veduta/app/creation/draft';
import type {ImageOptions} from '@veduta/app/creation/imagePlan';
import {getScenePlaceParams} from '@veduta/app/creation/sceneChoices';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {Quality, Style, View} from '@veduta/domain/sceneOptions';

interface DraftState {
  options: ImageOptions;
  setStyle: (style: Style) => void;
  setQuality: (quality: Quality) => void;
  /** Undefined leaves the view to the rotation. */
  setView: (view: View | undefined) => void;
  setPlacePicks: (picks: PlacePicks) => void;
}

/** What the user has chosen in Create for the next image of `city`. */
export function useDraft(city: City): DraftState {
  const {draft} = useRuntime();
  const [style, setStyle] = usePreference('style');
  const [nearbyCityPlaceIds] = usePreference('nearbyCityPlaceIds');
  const state = useStore(draft);
  const placeKey = JSON.stringify(getScenePlaceParams(city, nearbyCityPlaceIds));
  const placePicks = state.placeKey === placeKey ? state.placePicks : null;

  return {
    options: {style, quality: state.quality, view: state.view, ...placePicks},
    setStyle,
    setQuality: useCallback(quality => draft.setState({quality}), [draft]),
    setView: useCallback(view => draft.setState(view === 'aerial' ? {view, quality: 'pro'} : {view}), [draft]),
    setPlacePicks: useCallback(picks => draft.setState({placeKey, placePicks: {...placePicks, ...picks}}), [draft, placeKey, placePicks]),
  };
}
