import {Image} from 'expo-image';
import {useCallback, useEffect, useState, type ReactElement, type Ref} from 'react';
import {useIntl} from 'react-intl';
import {PixelRatio, StyleSheet, Text, type TextStyle, type View} from 'react-native';

import {AppIcon} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {Scrim} from '@veduta/app/components/scenes/Scrim';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {STORY_CARD_SIZE} from '@veduta/app/scenes/export';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {FONT_FAMILIES, type FontWeight, type InkColor} from '@veduta/app/theme';
import {TEXT_OVERLAY_COLORS, SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

/** The card's lengths are given for this width, and scaled to the width at which it is captured. */
const DESIGN_WIDTH = 390;
const MAX_TITLE_FONT_SIZE = 56;
/** Longer titles shrink, so that they stay on one line. */
const FULL_SIZE_TITLE_LENGTH = 10;

interface StoryCardProps {
  ref: Ref<View>;
  scene: SavedScene;
  imageUri: string;
  /** Called once the scene and the app icon are both drawn. */
  onDisplay: () => void;
  onError: (error: unknown) => void;
}

/** A scene with its caption, laid out off screen at the size of the exported file. It names the city, never the neighborhood. */
export function StoryCard({ref, scene, imageUri, onDisplay, onError}: StoryCardProps): ReactElement {
  const intl = useIntl();
  const {formatDate, formatTemperature, formatTime} = useFormatter();
  const {formatPhrase} = useWeatherFormat();
  const width = STORY_CARD_SIZE.width / PixelRatio.get();
  const scale = width / DESIGN_WIDTH;
  const ink = scene.inks.story;
  const title = `${scene.place.name} ${formatTemperature(scene.weather.temp)}`;
  const titleFontSize = MAX_TITLE_FONT_SIZE * Math.min(1, FULL_SIZE_TITLE_LENGTH / title.length);

  const [isSceneDrawn, setIsSceneDrawn] = useState(false);
  const [isIconDrawn, setIsIconDrawn] = useState(false);
  const handleSceneDisplay = useCallback(() => setIsSceneDrawn(true), []);
  const handleIconDisplay = useCallback(() => setIsIconDrawn(true), []);
  useEffect(() => {
    if (isSceneDrawn && isIconDrawn) onDisplay();
  }, [isSceneDrawn, isIconDrawn, onDisplay]);

  function getTextStyle(weight: FontWeight, fontSize: number, inkColor: InkColor): TextStyle {
    return {fontFamily: FONT_FAMILIES[weight], fontSize: fontSize * scale, color: TEXT_OVERLAY_COLORS[inkColor].text, textAlign: 'center'};
  }

  return (
    <Box ref={ref} collapsable={false} aria-hidden width={width} height={width / SCENE_ASPECT_RATIO} style={{position: 'absolute', left: -2 * width, bottom: 0}}>
      <Image source={imageUri} cachePolicy="none" onDisplay={handleSceneDisplay} onError={onError} style={StyleSheet.absoluteFill} />
      <Scrim ink={ink} holdEnd={0.28} fadeEnd={0.52} />
      <Box flex={1} align="center" justify="space-between" paddingX={24 * scale} paddingTop={72 * scale} paddingBottom={26 * scale}>
        <Box gap={2 * scale}>
          <Text allowFontScaling={false} style={[getTextStyle('bold', 13, ink.color), {letterSpacing: 1.4 * scale}]}>
            {`${formatDate(scene.createdAt, 'full')} · ${formatTime(scene.createdAt)}`.toUpperCase()}
          </Text>
          <Text allowFontScaling={false} style={getTextStyle('black', titleFontSize, ink.color)}>
            {title}
          </Text>
          <Text allowFontScaling={false} style={getTextStyle('bold', 16, ink.color)}>
            {formatPhrase(scene.weather.phrase)}
          </Text>
        </Box>
        <Row gap={6 * scale} paddingX={12 * scale} paddingY={6 * scale} radius="full" background="whiteInkChip">
          <AppIcon size={22 * scale} onDisplay={handleIconDisplay} onError={onError} />
          <Text allowFontScaling={false} style={getTextStyle('black', 14, 'white')}>
            Veduta
          </Text>
          <Text allowFontScaling={false} style={getTextStyle('regular', 12, 'white')}>
            {`· ${intl.formatMessage({defaultMessage: 'Data from Apple Weather', description: 'Attribution on a shared Story card; keep "Apple Weather"'})}`}
          </Text>
        </Row>
      </Box>
    </Box>
  );
}
