import {useCallback, useEffect, useState, type ReactElement, type Ref} from 'react';
import {useIntl} from 'react-intl';
import {Image, PixelRatio, Text, type TextStyle, type View} from 'react-native';

import {AppIcon} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {Scrim} from '@veduta/app/components/scenes/Scrim';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useWeatherFormat} from '@veduta/app/hooks/useWeatherFormat';
import {STORY_CARD_SIZE} from '@veduta/app/scenes/export';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {FONT_FAMILIES, type FontWeight, type OverlayColor} from '@veduta/app/theme';
import {TEXT_OVERLAY_COLORS, SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

/** The card's lengths are given for this width, and scaled to the width at which it is captured. */
const DESIGN_WIDTH = 390;
const MAX_TITLE_FONT_SIZE = 56;
/** Longer titles shrink, so that they stay on one line. */
const FULL_SIZE_TITLE_LENGTH = 10;
const LOAD_TIMEOUT_MS = 10_000;

interface StoryCardProps {
  ref: Ref<View>;
  scene: SavedScene;
  imageUri: string;
  /** Called once the scene and the app icon have both loaded. */
  onLoad: () => void;
  onError: (error: unknown) => void;
}

/** A scene with its caption, laid out off screen at the size of the exported file. It names the city, never the neighborhood. */
export function StoryCard({ref, scene, imageUri, onLoad, onError}: StoryCardProps): ReactElement {
  const intl = useIntl();
  const {formatDate, formatTemperature, formatTime} = useFormatter();
  const {formatPhrase} = useWeatherFormat();
  const width = STORY_CARD_SIZE.width / PixelRatio.get();
  const height = width / SCENE_ASPECT_RATIO;
  const scale = width / DESIGN_WIDTH;
  const overlay = scene.inks.story;
  const title = `${scene.place.name} ${formatTemperature(scene.weather.temp)}`;
  const titleFontSize = MAX_TITLE_FONT_SIZE * Math.min(1, FULL_SIZE_TITLE_LENGTH / title.length);
  const badge = scene.crops.storyBadge;

  const [isSceneLoaded, setIsSceneLoaded] = useState(false);
  const [isIconLoaded, setIsIconLoaded] = useState(false);
  const handleSceneLoad = useCallback(() => setIsSceneLoaded(true), []);
  const handleIconLoad = useCallback(() => setIsIconLoaded(true), []);
  const isLoaded = isSceneLoaded && isIconLoaded;
  useEffect(() => {
    if (isLoaded) {
      onLoad();
      return;
    }
    const timer = setTimeout(() => onError(new Error(`The Story card did not load in ${LOAD_TIMEOUT_MS} ms`)), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onLoad, onError]);

  function getTextStyle(weight: FontWeight, fontSize: number, overlayTextColor: OverlayColor): TextStyle {
    return {fontFamily: FONT_FAMILIES[weight], fontSize: fontSize * scale, color: TEXT_OVERLAY_COLORS[overlayTextColor].text, textAlign: 'center'};
  }

  return (
    <Box ref={ref} collapsable={false} aria-hidden width={width} height={height} style={{position: 'absolute', left: -2 * width, bottom: 0}}>
      {/* Unlike expo-image, this component never defers loading until it is on screen. */}
      <Image source={{uri: imageUri}} fadeDuration={0} onLoad={handleSceneLoad} onError={onError} style={{position: 'absolute', width, height}} />
      <Scrim overlay={overlay} holdEnd={0.28} fadeEnd={0.52} />
      <Box gap={2 * scale} paddingX={24 * scale} paddingTop={72 * scale}>
        <Text allowFontScaling={false} style={[getTextStyle('bold', 13, overlay.color), {letterSpacing: 1.4 * scale}]}>
          {`${formatDate(scene.createdAt, 'full')} · ${formatTime(scene.createdAt)}`.toUpperCase()}
        </Text>
        <Text allowFontScaling={false} style={getTextStyle('black', titleFontSize, overlay.color)}>
          {title}
        </Text>
        <Text allowFontScaling={false} style={getTextStyle('bold', 16, overlay.color)}>
          {formatPhrase(scene.weather.phrase)}
        </Text>
      </Box>
      <Box
        width={width}
        height={badge.height * height}
        align="center"
        justify="center"
        style={{position: 'absolute', top: badge.top * height, left: (badge.left + badge.width / 2 - 0.5) * width}}>
        <Row gap={6 * scale} paddingX={12 * scale} paddingY={6 * scale} radius="full" background="darkArtChip">
          <AppIcon size={22 * scale} onLoad={handleIconLoad} onError={onError} />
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
