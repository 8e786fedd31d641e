import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {getCityParams, type City} from '@veduta/app/cities/city';
import {Button} from '@veduta/app/components/content';
import type {IconName} from '@veduta/app/components/core';
import {SpendButton} from '@veduta/app/components/jobs/SpendButton';
import {useLandmarkChoice} from '@veduta/app/hooks/useLandmarkChoice';
import {usePlaceDetails} from '@veduta/app/hooks/usePlaceDetails';
import type {JobOrder} from '@veduta/app/hooks/useSubmitJob';
import {useWeather} from '@veduta/app/hooks/useWeather';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import type {SceneWeather} from '@veduta/domain/scene';
import type {Quality, Style} from '@veduta/domain/sceneOptions';
import {getSceneWeather} from '@veduta/domain/weather/forecast';

interface GenerateButtonProps {
  city: City;
  sceneStyle: Style;
  quality: Quality;
  label: string;
  icon: IconName;
  retriedJobId?: string;
}

function ReadyGenerateButton({city, sceneStyle: style, quality, label, icon, retriedJobId, weather}: GenerateButtonProps & {weather: SceneWeather}): ReactElement {
  const intl = useIntl();
  const {usesNearbyCity} = useLandmarkChoice(city);
  const order: JobOrder = {
    request: {...getCityParams(city), kind: 'image', style, quality, weather, useNearbyCity: usesNearbyCity},
    summary: {place: city.place, style, quality, weather},
    retriedJobId,
  };
  return <SpendButton order={order} label={label} offlineLabel={intl.formatMessage(SCENE_MESSAGES.connectToGenerate)} icon={icon} />;
}

/** It spends credits only once the weather is under an hour old and the city's landmarks are known. */
export function GenerateButton(props: GenerateButtonProps): ReactElement {
  const intl = useIntl();
  const {forecast, status, isFetching: isFetchingWeather, refresh: refreshWeather} = useWeather(props.city);
  const {data: details, isFetching: isFetchingDetails, refetch: refreshDetails} = usePlaceDetails(props.city);
  const refreshInputs = useCallback(() => void Promise.all([refreshWeather(), refreshDetails()]), [refreshWeather, refreshDetails]);
  const weather = forecast && getSceneWeather(forecast);

  if (weather && details) {
    return <ReadyGenerateButton {...props} weather={weather} />;
  }
  if (status === 'offline') {
    return <Button label={intl.formatMessage(SCENE_MESSAGES.connectToGenerate)} icon="cloud-offline-outline" isDisabled />;
  }
  if (isFetchingWeather || isFetchingDetails) {
    return <Button label={intl.formatMessage({defaultMessage: 'Checking the weather', description: 'The disabled Generate button while the weather loads'})} isDisabled isBusy />;
  }
  const label = intl.formatMessage({defaultMessage: 'Update the weather to generate', description: 'Replaces the Generate button when the weather is missing or over an hour old'});
  return <Button label={label} variant="outline" icon="refresh-outline" onPress={refreshInputs} />;
}
