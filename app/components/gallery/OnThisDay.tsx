import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';

import {Box, Row, Touchable} from '@veduta/app/components/core';
import {CardCrop} from '@veduta/app/components/scenes/CardCrop';
import {SceneImage} from '@veduta/app/components/scenes/SceneImage';
import {Scrim} from '@veduta/app/components/scenes/Scrim';
import {ThumbnailFallback} from '@veduta/app/components/scenes/ThumbnailFallback';
import {BodyText, CaptionText, HeadingText, SmallText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useSceneLabel} from '@veduta/app/hooks/useSceneLabel';
import {useToday} from '@veduta/app/hooks/useToday';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {getYearsAgo, listOnThisDay} from '@veduta/app/scenes/rules/gallery';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {GUTTER, OVERLAY_STYLES, SECTION_GAP} from '@veduta/app/theme';

const CARD_WIDTH = 156;
const VISIBLE_CARD_COUNT = 3;
/** Larger text would leave the part of the scene for which its overlay was measured. */
const MAX_FONT_SIZE_MULTIPLIER = 1.2;

function OnThisDayCard({scene}: {scene: SavedScene}): ReactElement {
  const intl = useIntl();
  const yearsAgo = getYearsAgo(scene, useToday());
  const navigation = useNavigation();
  const {formatTemperature} = useFormatter();
  const openScene = useCallback(() => navigation.navigate('Scene', {sceneId: scene.id}), [navigation, scene.id]);
  const title = intl.formatMessage({defaultMessage: '{yearsAgo, plural, one {# year ago} other {# years ago}}', description: 'The age of a scene in "On this day"'}, {yearsAgo});
  const overlay = scene.inks.onThisDay;
  const {text: color, placeholder} = OVERLAY_STYLES[overlay.color];
  return (
    <Touchable label={`${title}. ${useSceneLabel(scene)}`} onPress={openScene}>
      <CardCrop width={CARD_WIDTH} nameRegion={scene.crops.name}>
        <Box flex={1} background={placeholder} />
        <ThumbnailFallback scene={scene} />
        <SceneImage scene={scene} fileName="preview" />
        <Scrim overlay={overlay} holdEnd={0.32} fadeEnd={0.56} />
      </CardCrop>
      <Box width="100%" paddingX={12} paddingTop={8} style={{position: 'absolute'}}>
        <BodyText color={color} weight="black" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
          {title}
        </BodyText>
        <CaptionText color={color} weight="bold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
          {`${scene.place.name} · ${formatTemperature(scene.weather.temp)}`}
        </CaptionText>
      </Box>
    </Touchable>
  );
}

const renderCard = ({item}: {item: SavedScene}) => <OnThisDayCard scene={item} />;

interface OnThisDayProps {
  scenes: SavedScene[];
}

/** Renders nothing when no scene has today's date in an earlier year. */
export function OnThisDay({scenes}: OnThisDayProps): ReactElement | null {
  const intl = useIntl();
  const today = useToday();
  const {formatDate} = useFormatter();
  const matchingScenes = useMemo(() => listOnThisDay(scenes, today), [scenes, today]);
  if (matchingScenes.length === 0) {
    return null;
  }
  return (
    <Box paddingTop={GUTTER}>
      <Row gap={8} paddingX={GUTTER}>
        <HeadingText role="heading" flex={1}>
          {intl.formatMessage(SCENE_MESSAGES.onThisDay)}
        </HeadingText>
        <SmallText color="textSecondary">{formatDate(today, 'dayMonth')}</SmallText>
      </Row>
      <FlatList
        horizontal
        data={matchingScenes}
        renderItem={renderCard}
        initialNumToRender={VISIBLE_CARD_COUNT}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{gap: 8, padding: GUTTER, paddingTop: 12}}
      />
      <Box height={SECTION_GAP} background="page" />
    </Box>
  );
}
