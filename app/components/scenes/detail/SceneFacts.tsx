import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Tag} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {SmallText, TitleText} from '@veduta/app/components/text';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {formatSceneCount, formatStyleAndQuality, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import type {SavedScene} from '@veduta/app/scenes/schemas';

interface SceneFactsProps {
  scene: SavedScene;
}

export function SceneFacts({scene}: SceneFactsProps): ReactElement {
  const intl = useIntl();
  const {formatDateTime, formatTemperature} = useFormatter();
  const {formatSceneWeather} = useWeatherFormat();
  const {weather, landmarks, frameCount} = scene;
  const timeMade = <SmallText color="textSecondary">{formatDateTime(scene.createdAt, 'full')}</SmallText>;

  // A recap spans many cities, styles and kinds of weather.
  if (frameCount !== null) {
    return (
      <Row gap={8}>
        <Box flex={1}>
          <TitleText role="heading">{intl.formatMessage(SCENE_MESSAGES.recap)}</TitleText>
          {timeMade}
        </Box>
        <Tag>{formatSceneCount(intl, frameCount)}</Tag>
      </Row>
    );
  }
  return (
    <Box>
      <Row gap={8}>
        <TitleText role="heading" flex={1}>
          {scene.place.name}
        </TitleText>
        <ConditionIcon conditionCode={weather.conditionCode} isDaylight={weather.phrase.time !== 'night'} size={28} />
        <TitleText>{formatTemperature(weather.temp)}</TitleText>
      </Row>
      <Row wrap justify="space-between" style={{columnGap: 8}}>
        {timeMade}
        <SmallText color="textSecondary">{formatSceneWeather(weather)}</SmallText>
      </Row>
      <Row wrap paddingTop={8} style={{columnGap: 8, rowGap: 4}}>
        <Tag>{formatStyleAndQuality(intl, scene)}</Tag>
        <SmallText color="textSecondary" style={{flexShrink: 1}}>
          {landmarks.length > 0 ? landmarks.join(', ') : intl.formatMessage(SCENE_MESSAGES.regionalScene)}
        </SmallText>
      </Row>
    </Box>
  );
}
