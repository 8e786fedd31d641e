import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Tag} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {formatDateRange, getRecapSubject} from '@veduta/app/components/recap/recapText';
import {BodyText, SmallText, TitleText} from '@veduta/app/components/text';
import {ConditionIcon} from '@veduta/app/components/weather/ConditionIcon';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {formatSceneCount, formatStyleAndQuality, formatTimeMade, SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {getWeatherTime, type SavedScene} from '@veduta/app/scenes/schemas';
import {hasDaylight} from '@veduta/domain/weather/derivePhrase';

interface SceneFactsProps {
  scene: SavedScene;
}

/** A recap spans many cities, styles and kinds of weather, so it shows its title and dates instead. */
function RecapFacts({scene: {recap, createdAt}, frameCount}: SceneFactsProps & {frameCount: number}): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const timeMade = formatTimeMade(intl, formatter.formatDateTime(createdAt, 'full'));
  return (
    <Box>
      <Row gap={8}>
        <TitleText role="heading" flex={1}>
          {recap ? getRecapSubject(recap.title) : intl.formatMessage(SCENE_MESSAGES.recap)}
        </TitleText>
        <Tag>{formatSceneCount(intl, frameCount)}</Tag>
      </Row>
      {recap && <BodyText weight="bold">{formatDateRange(formatter, recap)}</BodyText>}
      <SmallText color="textSecondary">{timeMade}</SmallText>
    </Box>
  );
}

export function SceneFacts({scene}: SceneFactsProps): ReactElement {
  const intl = useIntl();
  const {formatDateTime, formatTemperature} = useFormatter();
  const {formatSceneWeather} = useWeatherFormat();
  const {weather, landmarks, frameCount} = scene;

  if (frameCount !== null) {
    return <RecapFacts scene={scene} frameCount={frameCount} />;
  }
  return (
    <Box>
      <Row gap={8}>
        <TitleText role="heading" flex={1}>
          {scene.place.name}
        </TitleText>
        <ConditionIcon conditionCode={weather.conditionCode} isDaylight={hasDaylight(weather.phrase)} size={28} />
        <TitleText>{formatTemperature(weather.temp)}</TitleText>
      </Row>
      <Row wrap justify="space-between" style={{columnGap: 8}}>
        <SmallText color="textSecondary">{formatDateTime(getWeatherTime(scene), 'full')}</SmallText>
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
