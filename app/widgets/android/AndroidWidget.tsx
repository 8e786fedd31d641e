// The library calls these components as plain functions, so they cannot use hooks or React Native views.
import type {ReactElement, ReactNode} from 'react';
import {type ColorProp, FlexWidget, OverlapWidget, type WidgetInfo, type WidgetRepresentation} from 'react-native-android-widget';

import {SCHEME_COLORS, type Colors} from '@veduta/app/theme';
import {CONDITION_ICON_COLORS} from '@veduta/app/weather/conditionIcons';
import {ConditionSymbol, CroppedImage, Label} from '@veduta/app/widgets/android/parts';
import type {WidgetContent, WidgetWeather} from '@veduta/app/widgets/widgetContent';
import {SCRIM_STOPS, WIDGET_CORNER_RADIUS} from '@veduta/app/widgets/widgetMetrics';
import type {Size} from '@veduta/domain/framing';

/** app.json declares the same names. */
export const ANDROID_WIDGET_NAMES = {small: 'SmallWeather', medium: 'MediumWeather'};

const FULL_WIDTH_ROW = {width: 'match_parent', flexDirection: 'row', alignItems: 'center'} as const;

interface LayoutProps {
  content: WidgetContent;
  size: Size;
}

function WidgetRoot({content, size, children}: LayoutProps & {children: ReactNode}): ReactElement {
  return (
    <OverlapWidget
      accessibilityLabel={content.summary}
      clickAction="OPEN_URI"
      clickActionData={{uri: content.url}}
      style={{...size, borderRadius: WIDGET_CORNER_RADIUS, overflow: 'hidden'}}>
      {children}
    </OverlapWidget>
  );
}

function Scrim({content: {overlay}, size: {width, height}}: LayoutProps): ReactElement {
  const from = overlay.scrimTop as ColorProp;
  const to = overlay.scrimBottom as ColorProp;
  return (
    <FlexWidget>
      <FlexWidget style={{width, height: height * SCRIM_STOPS.holdEnd, backgroundColor: from}} />
      <FlexWidget style={{width, height: height * (SCRIM_STOPS.fadeEnd - SCRIM_STOPS.holdEnd), backgroundGradient: {from, to, orientation: 'TOP_BOTTOM'}}} />
    </FlexWidget>
  );
}

function SmallWeather({weather, color}: {weather: WidgetWeather; color: string}): ReactElement {
  return (
    <FlexWidget style={{width: 'match_parent', paddingHorizontal: 13, paddingTop: 10}}>
      <FlexWidget style={FULL_WIDTH_ROW}>
        <FlexWidget style={{flex: 1, width: 0, marginRight: 4}}>
          <Label text={weather.cityName} size={14} weight="black" color={color} />
        </FlexWidget>
        <Label text={weather.highLow} size={12} weight="bold" color={color} />
      </FlexWidget>
      <FlexWidget style={{...FULL_WIDTH_ROW, justifyContent: 'space-between'}}>
        <Label text={weather.temperature} size={28} weight="black" color={color} />
        <ConditionSymbol name={weather.iconName} size={22} color={color} />
      </FlexWidget>
    </FlexWidget>
  );
}

function SmallWidget({content, size}: LayoutProps): ReactElement {
  return (
    <WidgetRoot content={content} size={size}>
      <CroppedImage image={content.images.small} size={size} />
      <Scrim content={content} size={size} />
      {content.weather ? (
        <SmallWeather weather={content.weather} color={content.overlay.text} />
      ) : (
        <FlexWidget style={{...size, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: 8, paddingBottom: 16}}>
          <Label text={content.summary} size={14} weight="bold" color={content.overlay.text} />
        </FlexWidget>
      )}
    </WidgetRoot>
  );
}

function MediumWeather({weather, colors}: {weather: WidgetWeather; colors: Colors}): ReactElement {
  return (
    <FlexWidget>
      <Label text={weather.cityName} size={16} weight="black" color={colors.text} />
      <Label text={weather.temperature} size={48} weight="black" color={colors.text} />
      <FlexWidget style={{flexDirection: 'row', alignItems: 'center', flexGap: 4}}>
        <ConditionSymbol name={weather.iconName} size={18} color={colors[CONDITION_ICON_COLORS[weather.iconName]]} />
        <Label text={weather.condition} size={14} weight="bold" color={colors.text} />
      </FlexWidget>
      <Label text={weather.highLow} size={14} weight="regular" color={colors.textSecondary} />
      <Label text={weather.attribution} size={11} weight="regular" color={colors.textSecondary} />
    </FlexWidget>
  );
}

function MediumWidget({content, size, colors}: LayoutProps & {colors: Colors}): ReactElement {
  const imageSize = {width: Math.min(size.height, size.width / 2), height: size.height};
  return (
    <WidgetRoot content={content} size={size}>
      <FlexWidget style={{...size, flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface as ColorProp}}>
        <FlexWidget style={{width: size.width - imageSize.width, paddingLeft: 16, paddingRight: 8}}>
          {content.weather ? (
            <MediumWeather weather={content.weather} colors={colors} />
          ) : (
            <Label text={content.summary} size={20} weight="black" color={colors.text} maxLines={3} />
          )}
        </FlexWidget>
        <CroppedImage image={content.images.medium} size={imageSize} />
      </FlexWidget>
    </WidgetRoot>
  );
}

/** The launcher decides a widget's size, so the layouts adapt to `width` and `height`. */
export function renderAndroidWidget(content: WidgetContent, {widgetName, width, height}: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>): WidgetRepresentation {
  const props = {content, size: {width, height}};
  if (widgetName === ANDROID_WIDGET_NAMES.small) {
    return <SmallWidget {...props} />;
  }
  return {light: <MediumWidget {...props} colors={SCHEME_COLORS.light} />, dark: <MediumWidget {...props} colors={SCHEME_COLORS.dark} />};
}
