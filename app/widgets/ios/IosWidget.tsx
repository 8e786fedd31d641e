import {HStack, Image, type ImageProps, Rectangle, Spacer, Text, VStack, ZStack} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type {WidgetEnvironment} from 'expo-widgets';
import type {ReactElement} from 'react';

import type {ColorScheme} from '@veduta/app/theme';
import type {WidgetContent, WidgetWeather} from '@veduta/app/widgets/widgetContent';
import type {WidgetSize} from '@veduta/app/widgets/widgetPicture';

/** They are stored in UserDefaults, which rejects null. */
export interface IosWidgetProps extends Omit<WidgetContent, 'images'> {
  imageUris: Record<WidgetSize, string>;
  symbolName: NonNullable<ImageProps['systemName']>;
  palettes: Record<ColorScheme, Record<'surface' | 'text' | 'textSecondary' | 'symbol', string>>;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use its arguments and
 * the @expo/ui imports under their own names, and nothing else from this module or the app.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';

  // WidgetKit renders its loading placeholder with empty props.
  if (!props.url) {
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const {imageUris, overlay, summary, symbolName} = props;
  const palette = props.palettes[environment.colorScheme ?? 'light'];
  const fillParent = frame({minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity, alignment: 'leading'});
  const rootModifiers = [containerBackground(palette.surface, 'widget'), widgetURL(props.url), accessibilityElement('ignore'), accessibilityLabel(summary)];

  function renderText(text: string, size: number, weight: 'regular' | 'bold' | 'heavy', color: string, maxLineCount = 1): ReactElement {
    return <Text modifiers={[font({size, weight}), foregroundStyle(color), lineLimit(maxLineCount), minimumScaleFactor(0.8)]}>{text}</Text>;
  }

  function renderImage(uri: string): ReactElement {
    return <Image uiImage={uri} modifiers={[resizable(), widgetAccentedRenderingMode('fullColor'), aspectRatio({ratio: 1, contentMode: 'fill'}), fillParent, clipped()]} />;
  }

  function renderSmallWeather(weather: WidgetWeather): ReactElement {
    return (
      <VStack spacing={0} modifiers={[padding({top: 11, horizontal: 13})]}>
        <HStack spacing={0}>
          {renderText(weather.cityName, 13, 'bold', overlay.text)}
          <Spacer minLength={4} />
          <ZStack modifiers={[layoutPriority(1)]}>{renderText(weather.highLow, 11, 'bold', overlay.text)}</ZStack>
        </HStack>
        <HStack spacing={0}>
          {renderText(weather.temperature, 26, 'heavy', overlay.text)}
          <Spacer />
          <Image systemName={symbolName} size={18} color={overlay.text} />
        </HStack>
      </VStack>
    );
  }

  function renderSmall(): ReactElement {
    // A tinted Home Screen recolours the text, which would then lose its contrast with the picture.
    const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
    const scrim = foregroundStyle({type: 'linearGradient', colors: [overlay.scrimTop, overlay.scrimBottom], startPoint: {x: 0, y: 0.36}, endPoint: {x: 0, y: 0.62}});
    return (
      <ZStack alignment={props.weather ? 'top' : 'bottom'} modifiers={rootModifiers}>
        {isFullColor && renderImage(imageUris.small)}
        <Rectangle modifiers={[isFullColor ? scrim : foregroundStyle('clear')]} />
        {props.weather ? renderSmallWeather(props.weather) : <ZStack modifiers={[padding({all: 16})]}>{renderText(summary, 14, 'bold', overlay.text)}</ZStack>}
      </ZStack>
    );
  }

  function renderMediumWeather(weather: WidgetWeather): ReactElement {
    return (
      <VStack alignment="leading" spacing={1}>
        {renderText(weather.cityName, 15, 'heavy', palette.text)}
        {renderText(weather.temperature, 46, 'heavy', palette.text)}
        <Spacer minLength={0} />
        <HStack spacing={4}>
          <Image systemName={symbolName} size={14} color={palette.symbol} />
          {renderText(weather.condition, 13, 'bold', palette.text)}
        </HStack>
        {renderText(weather.highLow, 13, 'regular', palette.textSecondary)}
        {renderText(weather.attribution, 11, 'regular', palette.textSecondary)}
      </VStack>
    );
  }

  function renderMedium(): ReactElement {
    return (
      <HStack spacing={0} modifiers={rootModifiers}>
        <ZStack modifiers={[padding({vertical: 13, leading: 16, trailing: 8}), fillParent]}>
          {props.weather ? renderMediumWeather(props.weather) : renderText(summary, 18, 'heavy', palette.text, 3)}
        </ZStack>
        <ZStack modifiers={[aspectRatio({ratio: 1, contentMode: 'fit'}), layoutPriority(1)]}>{renderImage(imageUris.medium)}</ZStack>
      </HStack>
    );
  }

  return environment.widgetFamily === 'systemSmall' ? renderSmall() : renderMedium();
}
