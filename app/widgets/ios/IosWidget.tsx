import {HStack, Image, type ImageProps, Rectangle, Spacer, Text, VStack, ZStack} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  clipped,
  containerBackground,
  cornerRadius,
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

import type {ConditionIconName} from '@veduta/app/weather/conditionIcons';
import type {WidgetSize} from '@veduta/app/widgets/widgetArt';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';
import type {WidgetAlert, WidgetHour, WidgetWeather} from '@veduta/app/widgets/widgetWeather';

/** They are stored in UserDefaults, which rejects null. Each image is already cropped. */
export interface IosWidgetProps extends WidgetContent {
  symbolNames: Record<ConditionIconName | WidgetAlert['iconName'], NonNullable<ImageProps['systemName']>>;
  footerColors: {background: string; text: string};
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use its arguments and
 * the @expo/ui imports under their own names, and nothing else from this module or the app.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';

  // WidgetKit renders its loading placeholder with empty props, and props that release 1.0 stored have no `art` either.
  if (!('art' in props)) {
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const sizesByFamily: Partial<Record<string, WidgetSize>> = {systemSmall: 'small', systemMedium: 'medium'};
  const widgetSize = sizesByFamily[environment.widgetFamily] ?? 'large';
  const {footerColors, symbolNames} = props;
  const art = props.art[widgetSize];
  const {textColor} = art;
  // A tinted Home Screen recolors text and fills alike, so that text would be lost on any background.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';

  const fillParent = (alignment: 'topLeading' | 'center' | 'trailing' | 'topTrailing') => frame({minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity, alignment});
  const fillBackground = (color: string) => background(isFullColor ? color : 'clear');
  const toTransparent = (color: string) => `${color.slice(0, '#rrggbb'.length)}00`;
  const createGradient = (colors: string[], startY = 0, endY = 1) => ({type: 'linearGradient', colors, startPoint: {x: 0, y: startY}, endPoint: {x: 0, y: endY}}) as const;

  function renderText(text: string, size: number, weight: 'regular' | 'semibold' | 'heavy', color: string, maxLineCount = 1): ReactElement {
    return <Text modifiers={[font({size, weight}), foregroundStyle(color), lineLimit(maxLineCount), minimumScaleFactor(0.75)]}>{text}</Text>;
  }

  function renderImage(uri: string): ReactElement {
    return (
      <Image
        uiImage={uri}
        modifiers={[resizable(), widgetAccentedRenderingMode('fullColor'), aspectRatio({ratio: art.isWide ? 358 / 170 : 1, contentMode: 'fill'}), fillParent('center'), clipped()]}
      />
    );
  }

  function renderFramedImage(uri: string): ReactElement {
    const placements = {
      small: {alignment: 'center', border: 3, insets: {top: 64, bottom: 26}},
      medium: {alignment: 'trailing', border: 5, insets: {top: 35, bottom: 13, trailing: 24}},
      large: {alignment: 'topTrailing', border: 7, insets: {top: 62, bottom: 104, leading: 148, trailing: 16}},
    } as const;
    const {alignment, border, insets} = placements[widgetSize];
    return (
      <ZStack modifiers={[padding({all: border}), fillBackground('white'), aspectRatio({ratio: 1, contentMode: 'fit'}), fillParent(alignment), padding(insets)]}>
        {renderImage(uri)}
      </ZStack>
    );
  }

  /** The backdrop is a vertical gradient, so the image fades into it in bands. */
  function renderSideImage(uri: string): ReactElement {
    const fadeColors = isFullColor && art.fadeFraction > 0 ? art.backdropColors : [];
    return (
      <ZStack modifiers={[aspectRatio({ratio: 1, contentMode: 'fit'}), fillParent('trailing')]}>
        {renderImage(uri)}
        <VStack spacing={0}>
          {fadeColors.map((color, index) => (
            <Rectangle
              key={index}
              modifiers={[foregroundStyle({type: 'linearGradient', colors: [color, toTransparent(color)], startPoint: {x: 0, y: 0}, endPoint: {x: art.fadeFraction, y: 0}})]}
            />
          ))}
        </VStack>
      </ZStack>
    );
  }

  function renderArt(uri: string): ReactElement {
    if (art.isFramed) return renderFramedImage(uri);
    if (widgetSize === 'medium' && !art.isWide) return renderSideImage(uri);
    if (!isFullColor) return <Spacer />;
    const scrim = createGradient([art.scrimColor, toTransparent(art.scrimColor)], 0.38, 0.62);
    return (
      <ZStack>
        {renderImage(uri)}
        <Rectangle modifiers={[foregroundStyle(art.isWide ? {...scrim, startPoint: {x: 0.49, y: 0}, endPoint: {x: 0.67, y: 0}} : scrim)]} />
      </ZStack>
    );
  }

  function renderBadge(alert: WidgetAlert): ReactElement {
    return (
      <HStack spacing={4} modifiers={[padding({horizontal: 6, vertical: 4}), fillBackground(alert.background), cornerRadius(7)]}>
        <Image systemName={symbolNames[alert.iconName]} size={11} color={alert.color} />
        {widgetSize !== 'small' && (
          <VStack alignment="leading" spacing={0}>
            {renderText(alert.title, 11, 'heavy', alert.color)}
            {widgetSize === 'large' && renderText(alert.timing, 11, 'regular', alert.color)}
          </VStack>
        )}
      </HStack>
    );
  }

  function renderPrecipitationLine(text: string, size: number, color: string): ReactElement {
    return (
      <HStack spacing={4}>
        <Image systemName="umbrella.fill" size={size - 1} color={color} />
        {renderText(text, size, 'semibold', color, 2)}
      </HStack>
    );
  }

  function renderHours(hours: WidgetHour[], color: string): ReactElement {
    return (
      <HStack spacing={2}>
        {hours.map((hour, index) => (
          <VStack key={index} spacing={1} modifiers={[frame({maxWidth: Infinity})]}>
            {renderText(hour.time, 11, 'semibold', color)}
            <Image systemName={symbolNames[hour.iconName]} size={15} color={color} modifiers={[frame({height: 20})]} />
            {renderText(hour.temperature, 13, 'heavy', color)}
          </VStack>
        ))}
      </HStack>
    );
  }

  /** The city above the temperature, which has the condition beside it. */
  function renderCompactHeader(weather: WidgetWeather): ReactElement {
    const isSmall = widgetSize === 'small';
    return (
      <VStack alignment="leading" spacing={0}>
        <ZStack modifiers={[padding({trailing: isSmall && weather.alert ? 28 : 0})]}>{renderText(weather.cityName, 13, 'semibold', textColor)}</ZStack>
        <HStack spacing={isSmall ? 0 : 7}>
          <ZStack modifiers={[layoutPriority(1)]}>{renderText(weather.temperature, 29, 'heavy', textColor)}</ZStack>
          {isSmall && <Spacer minLength={4} />}
          <VStack alignment={isSmall ? 'trailing' : 'leading'} spacing={0}>
            {isSmall && !weather.isConditionShort ? (
              <Image systemName={symbolNames[weather.iconName]} size={13} color={textColor} />
            ) : (
              renderText(weather.condition, 11, 'semibold', textColor)
            )}
            {weather.highLow && renderText(weather.highLow.text, 11, 'semibold', textColor)}
          </VStack>
        </HStack>
      </VStack>
    );
  }

  function renderSmall(weather: WidgetWeather): ReactElement {
    return (
      <VStack spacing={0}>
        <ZStack modifiers={[padding({top: 11, horizontal: 12})]}>{renderCompactHeader(weather)}</ZStack>
        <Spacer minLength={0} />
        {weather.precipitationLine && (
          <ZStack modifiers={[padding({horizontal: 12, vertical: 5}), frame({maxWidth: Infinity}), fillBackground(footerColors.background)]}>
            {renderPrecipitationLine(weather.precipitationLine, 11, footerColors.text)}
          </ZStack>
        )}
      </VStack>
    );
  }

  function renderMedium(weather: WidgetWeather): ReactElement {
    return (
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={0} modifiers={[padding({vertical: 10, leading: 14}), fillParent('topLeading')]}>
          {renderCompactHeader(weather)}
          {weather.precipitationLine ? renderPrecipitationLine(weather.precipitationLine, 12, textColor) : renderText(weather.attribution, 11, 'regular', textColor)}
          <Spacer minLength={0} />
          {renderHours(weather.hours.slice(0, 4), textColor)}
        </VStack>
        {/* Reserves the square of the image. */}
        <Rectangle modifiers={[foregroundStyle('clear'), aspectRatio({ratio: 1, contentMode: 'fit'}), layoutPriority(1)]} />
      </HStack>
    );
  }

  function renderLarge(weather: WidgetWeather): ReactElement {
    const footerScrim = createGradient([toTransparent(footerColors.background), footerColors.background], 0, 0.26);
    return (
      <VStack alignment="leading" spacing={0}>
        <VStack alignment="leading" spacing={0} modifiers={[frame({maxWidth: 128, alignment: 'leading'}), padding({top: 13, leading: 16})]}>
          {renderText(weather.cityName, 15, 'semibold', textColor)}
          {renderText(weather.temperature, 52, 'heavy', textColor)}
          {renderText(weather.condition, 13, 'semibold', textColor, 2)}
          {weather.highLow && renderText(weather.highLow.text, 13, 'semibold', textColor)}
        </VStack>
        <Spacer minLength={0} />
        <VStack spacing={8} modifiers={[padding({top: 36, bottom: 12, horizontal: 6}), background(isFullColor ? footerScrim : 'clear')]}>
          <HStack modifiers={[padding({horizontal: 10})]}>
            {weather.precipitationLine && renderPrecipitationLine(weather.precipitationLine, 13, footerColors.text)}
            <Spacer minLength={0} />
            {renderText(weather.attribution, 11, 'regular', footerColors.text)}
          </HStack>
          {renderHours(weather.hours, footerColors.text)}
        </VStack>
      </VStack>
    );
  }

  function renderMessage(): ReactElement {
    return (
      <ZStack modifiers={[frame({maxWidth: 140, alignment: 'leading'}), padding({all: 14}), fillParent('topLeading')]}>
        {renderText(props.summary, 16, 'heavy', textColor, 3)}
      </ZStack>
    );
  }

  const renderWeather = {small: renderSmall, medium: renderMedium, large: renderLarge}[widgetSize];
  const badgeInsets = {small: {top: 8, trailing: 11}, medium: {top: 10, trailing: 10, leading: 180}, large: {top: 12, trailing: 12, leading: 148}}[widgetSize];
  return (
    <ZStack
      modifiers={[containerBackground(createGradient(art.backdropColors), 'widget'), widgetURL(props.url), accessibilityElement('ignore'), accessibilityLabel(props.summary)]}>
      {art.image && renderArt(art.image.uri)}
      {props.weather ? renderWeather(props.weather) : renderMessage()}
      {props.weather?.alert && <ZStack modifiers={[padding(badgeInsets), fillParent('topTrailing')]}>{renderBadge(props.weather.alert)}</ZStack>}
    </ZStack>
  );
}
