import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import type {City} from '@veduta/app/cities/city';
import {buildImageOrder, type ImageOptions, type ImageOrder, type ImagePlan, listRotationHistory, planImage} from '@veduta/app/creation/imagePlan';
import {getSceneChoicesQuery, getScenePlaceParams} from '@veduta/app/creation/sceneChoices';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useSavedScenes, useSceneJobs} from '@veduta/app/hooks/useScenes';
import {useStoredWeather} from '@veduta/app/hooks/useWeather';
import {FALLBACK_PHRASE} from '@veduta/app/theme/skyThemes';
import type {SceneChoices} from '@veduta/domain/sceneRotation';
import {getSceneWeather} from '@veduta/domain/weather/forecast';

export interface ImageOrderState {
  choices: SceneChoices | undefined;
  /** Null until `choices` have loaded. */
  plan: ImagePlan | null;
  /** Null without a plan, or without an observation under an hour old. */
  order: ImageOrder | null;
  isFetching: boolean;
  /** Why the weather or the choices failed to load. */
  error: Error | null;
  refreshInputs: () => void;
}

/** Completes `options` into an order for an image of `city` in its current weather. */
export function useImageOrder(city: City, options: ImageOptions): ImageOrderState {
  const {api} = useRuntime();
  const [language] = usePreference('language');
  const [nearbyCityPlaceIds] = usePreference('nearbyCityPlaceIds');
  const {forecast, refresh: refreshWeather, ...weatherRequest} = useStoredWeather(city);

  const localParams = getScenePlaceParams(city, nearbyCityPlaceIds);
  const placeParams = {...localParams, neighborhood: options.neighborhood};
  const {data: localChoices, isFetching, error, refetch: refreshChoices} = useQuery(getSceneChoicesQuery(api, localParams, language));
  // Another neighborhood only reorders the landmarks, so nothing waits for its response.
  const choices = useQuery(getSceneChoicesQuery(api, placeParams, language)).data ?? localChoices;

  const jobs = useSceneJobs();
  const scenes = useSavedScenes();
  const history = useMemo(() => listRotationHistory(city.place.id, jobs, scenes), [city.place.id, jobs, scenes]);
  const plan = choices ? planImage(options, choices, forecast?.phrase ?? FALLBACK_PHRASE, history) : null;
  const weather = forecast && getSceneWeather(forecast);

  return {
    choices,
    plan,
    order: plan && weather && buildImageOrder(city.place, placeParams, plan, weather),
    isFetching: isFetching || weatherRequest.isFetching,
    error: weatherRequest.error ?? error,
    refreshInputs: useCallback(() => void Promise.all([refreshWeather(), refreshChoices()]), [refreshWeather, refreshChoices]),
  };
}
