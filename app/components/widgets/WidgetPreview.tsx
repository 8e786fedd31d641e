import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';

import {Box, Row} from '@veduta/app/components/core';
import {ConditionOutline} from '@veduta/app/components/weather/ConditionOutline';
import {FONT_FAMILIES, type FontWeight, useTheme} from '@veduta/app/theme';
import {CONDITION_ICON_COLORS} from '@veduta/app/weather/conditionIcons';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';
import {SCRIM_STOPS, WIDGET_CORNER_RADIUS} from '@veduta/app/widgets/widgetMetrics';
import {getImageFrame, type WidgetImage, type WidgetSize} from '@veduta/app/widgets/widgetPicture';

/** The sizes on an iPhone 390 points wide. */
export const PREVIEW_SIZES = {small: {width: 158, height: 158}, medium: {width: 338, height: 158}};

function Label({text, size, weight, color, maxLines = 1}: {text: string; size: number; weight: FontWeight; color: string; maxLines?: number}): ReactElement {
  return (
    <Text allowFontScaling={false} numberOfLines={maxLines} style={{fontFamily: FONT_FAMILIES[weight], fontSize: size, color, flexShrink: 1}}>
      {text}
    </Text>
  );
}

function CroppedImage({image}: {image: WidgetImage}): ReactElement {
  return (
    <Box {...PREVIEW_SIZES.small} overflow="hidden" aria-hidden>
      <Image source={image.source} alt="" style={[{position: 'absolute'}, getImageFrame(image, PREVIEW_SIZES.small)]} />
    </Box>
  );
}

function SmallLayout({images, overlay, summary, weather}: WidgetContent): ReactElement {
  return (
    <>
      <CroppedImage image={images.small} />
      <LinearGradient colors={[overlay.scrimTop, overlay.scrimBottom]} locations={[SCRIM_STOPS.holdEnd, SCRIM_STOPS.fadeEnd]} style={StyleSheet.absoluteFill}>
        {weather ? (
          <Box paddingX={13} paddingTop={11}>
            <Row gap={4}>
              <Box flex={1}>
                <Label text={weather.cityName} size={14} weight="black" color={overlay.text} />
              </Box>
              <Label text={weather.highLow} size={11} weight="bold" color={overlay.text} />
            </Row>
            <Row justify="space-between">
              <Label text={weather.temperature} size={28} weight="black" color={overlay.text} />
              <ConditionOutline name={weather.iconName} size={22} color={overlay.text} />
            </Row>
          </Box>
        ) : (
          <Box flex={1} align="center" justify="flex-end" paddingX={8} paddingBottom={16}>
            <Label text={summary} size={14} weight="bold" color={overlay.text} />
          </Box>
        )}
      </LinearGradient>
    </>
  );
}

function MediumLayout({images, summary, weather}: WidgetContent): ReactElement {
  const {colors} = useTheme();
  return (
    <Row background="surface">
      <Box flex={1} gap={1} style={{paddingLeft: 16, paddingRight: 8}}>
        {weather ? (
          <>
            <Label text={weather.cityName} size={16} weight="black" color={colors.text} />
            <Label text={weather.temperature} size={48} weight="black" color={colors.text} />
            <Row gap={4}>
              <ConditionOutline name={weather.iconName} size={18} color={colors[CONDITION_ICON_COLORS[weather.iconName]]} />
              <Label text={weather.condition} size={14} weight="bold" color={colors.text} />
            </Row>
            <Label text={weather.highLow} size={14} weight="regular" color={colors.textSecondary} />
            <Label text={weather.attribution} size={11} weight="regular" color={colors.textSecondary} />
          </>
        ) : (
          <Label text={summary} size={20} weight="black" color={colors.text} maxLines={3} />
        )}
      </Box>
      <CroppedImage image={images.medium} />
    </Row>
  );
}

interface WidgetPreviewProps {
  content: WidgetContent;
  size: WidgetSize;
}

/** Draws a widget's content with the app's own views. */
export function WidgetPreview({content, size}: WidgetPreviewProps): ReactElement {
  const Layout = size === 'small' ? SmallLayout : MediumLayout;
  return (
    <Box accessible role="img" aria-label={content.summary} {...PREVIEW_SIZES[size]} overflow="hidden" style={{maxWidth: '100%', borderRadius: WIDGET_CORNER_RADIUS}}>
      <Layout {...content} />
    </Box>
  );
}
