import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';
import Animated, {interpolate, ReduceMotion, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming} from 'react-native-reanimated';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {CardCrop} from '@veduta/app/components/scenes/CardCrop';
import {ScenePicture} from '@veduta/app/components/scenes/ScenePicture';
import {CaptionText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {formatTimeMade} from '@veduta/app/scenes/messages';
import {CARD_CROP_HEIGHT} from '@veduta/app/scenes/rules/cardCrop';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {ICON_SIZES, SCENE_FADE_MS, SHADOWS} from '@veduta/app/theme';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';
import {hasDaylight} from '@veduta/domain/weather/derivePhrase';

const MAX_PICTURE_WIDTH = 188;
const BORDER_WIDTH = 8;
const CAPTION_HEIGHT = 36;
const PICTURE_ASPECT_RATIO = SCENE_ASPECT_RATIO / CARD_CROP_HEIGHT;
/** At this scale the picture is about as wide as the screen. */
const ENTRANCE_SCALE = 2;

/** A scene whose weather has passed, hung on the live sky. It takes the height that its siblings leave, and opens the scene. */
export function FramedScene({scene}: {scene: SavedScene}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {formatRecentTime} = useFormatter();
  const {formatCondition} = useWeatherFormat();
  const openScene = useCallback(() => navigation.navigate('Scene', {sceneId: scene.id}), [navigation, scene.id]);

  const [{height}, handleLayout] = useLayoutSize();
  const pictureWidth = Math.min(MAX_PICTURE_WIDTH, Math.max(0, height - BORDER_WIDTH - CAPTION_HEIGHT) * PICTURE_ASPECT_RATIO);

  const startScale = useReducedMotion() ? 1 : ENTRANCE_SCALE;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, {duration: SCENE_FADE_MS, reduceMotion: ReduceMotion.Never})), [progress]);
  const entranceStyle = useAnimatedStyle(() => ({opacity: progress.get(), transform: [{scale: interpolate(progress.get(), [0, 1], [startScale, 1])}]}));

  const condition = formatCondition(scene.weather.conditionCode, hasDaylight(scene.weather.phrase));
  const timeMade = formatTimeMade(intl, formatRecentTime(scene.createdAt));

  return (
    <Box flex={1} align="center" justify="center" onLayout={handleLayout}>
      <Animated.View style={[{position: 'absolute'}, entranceStyle]}>
        <Touchable label={`${timeMade}, ${condition}`} onPress={openScene}>
          <Box width={pictureWidth + 2 * BORDER_WIDTH} padding={BORDER_WIDTH} paddingBottom={0} radius="thumbnail" background="surface" style={{boxShadow: SHADOWS.frame}}>
            <CardCrop width={pictureWidth} nameRegion={scene.crops.name} hasRoundCorners={false}>
              <ScenePicture scene={scene} />
            </CardCrop>
            <Row minHeight={CAPTION_HEIGHT} gap={2}>
              <CaptionText flex={1} color="textSecondary">
                <CaptionText weight="bold">{condition}</CaptionText>
                {` · ${timeMade}`}
              </CaptionText>
              <Icon name="chevron-forward" color="mutedMark" size={ICON_SIZES.chip} />
            </Row>
          </Box>
        </Touchable>
      </Animated.View>
    </Box>
  );
}
