import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {formatPlaceName} from '@veduta/app/cities/placeNames';
import {Box, Row} from '@veduta/app/components/core';
import {formatDateRange} from '@veduta/app/components/recap/recapText';
import {FavoriteButton} from '@veduta/app/components/scenes/detail/FavoriteButton';
import {SmallText, TitleText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {formatSceneCount, formatStyleAndQuality, formatTimeMade, SCENE_MESSAGES, VIEW_NAMES} from '@veduta/app/scenes/messages';
import {formatSceneTitle} from '@veduta/app/scenes/sceneTitle';
import {getWeatherTime, type SavedScene} from '@veduta/app/scenes/schemas';
import {TEXT_STYLES} from '@veduta/app/theme';
import {hasDaylight} from '@veduta/domain/weather/derivePhrase';

/** Leaves room for one line to wrap, so that the sheet keeps its height from one scene to the next. */
const MIN_FACTS_HEIGHT = 4 * TEXT_STYLES.small.lineHeight;

interface SceneFactsProps {
  scene: SavedScene;
}

/** A recap spans many cities, styles and kinds of weather, so it shows its dates instead. */
function RecapFacts({scene: {recap, createdAt}, frameCount}: SceneFactsProps & {frameCount: number}): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  return (
    <>
      {recap && <SmallText weight="bold">{formatDateRange(formatter, recap)}</SmallText>}
      <SmallText color="textSecondary">{`${intl.formatMessage(SCENE_MESSAGES.recap)} · ${formatSceneCount(intl, frameCount)}`}</SmallText>
      <SmallText color="textSecondary">{formatTimeMade(intl, formatter.formatDateTime(createdAt, 'full'))}</SmallText>
    </>
  );
}

function PictureFacts({scene}: SceneFactsProps): ReactElement {
  const intl = useIntl();
  const {formatDateTime, formatTemperature} = useFormatter();
  const {formatCondition} = useWeatherFormat();
  const {weather, landmarks} = scene;
  const weatherText = `${formatTemperature(weather.temp)} ${formatCondition(weather.conditionCode, hasDaylight(weather.phrase))}`;
  return (
    <>
      <SmallText>
        <SmallText weight="black">{formatPlaceName(intl, scene.place)}</SmallText>
        {`, ${formatDateTime(getWeatherTime(scene), 'full')}`}
      </SmallText>
      <SmallText color="textSecondary">{[formatStyleAndQuality(intl, scene), intl.formatMessage(VIEW_NAMES[scene.view]), weatherText].join(' · ')}</SmallText>
      <SmallText color="textSecondary">{landmarks.length > 0 ? landmarks.join(', ') : intl.formatMessage(SCENE_MESSAGES.regionalScene)}</SmallText>
    </>
  );
}

export function SceneFacts({scene}: SceneFactsProps): ReactElement {
  const intl = useIntl();
  return (
    <Box paddingBottom={8}>
      <Row>
        <TitleText role="heading" flex={1}>
          {formatSceneTitle(intl, scene)}
        </TitleText>
        <FavoriteButton scene={scene} />
      </Row>
      <Box minHeight={MIN_FACTS_HEIGHT}>{scene.frameCount === null ? <PictureFacts scene={scene} /> : <RecapFacts scene={scene} frameCount={scene.frameCount} />}</Box>
    </Box>
  );
}
