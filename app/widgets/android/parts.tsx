import type {ReactElement} from 'react';
import {type ColorProp, ImageWidget, type ImageWidgetSource, OverlapWidget, SvgWidget, TextWidget} from 'react-native-android-widget';

import {FONT_FAMILIES, type FontWeight} from '@veduta/app/theme';
import {CONDITION_ICON_PATHS} from '@veduta/app/weather/conditionIconPaths';
import type {ConditionIconName} from '@veduta/app/weather/conditionIcons';
import {getImageFrame, type WidgetImage} from '@veduta/app/widgets/widgetPicture';
import type {Size} from '@veduta/domain/framing';

interface LabelProps {
  text: string;
  size: number;
  weight: FontWeight;
  color: string;
  maxLines?: number;
}

/** The widget is a bitmap of fixed size, so its text does not follow the user's text size. */
export function Label({text, size, weight, color, maxLines = 1}: LabelProps): ReactElement {
  return (
    <TextWidget text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={{fontFamily: FONT_FAMILIES[weight], fontSize: size, color: color as ColorProp}} />
  );
}

export function ConditionSymbol({name, size, color}: {name: ConditionIconName; size: number; color: string}): ReactElement {
  const path = `<path d="${CONDITION_ICON_PATHS[name]}" fill="none" stroke="${color}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>`;
  return <SvgWidget svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`} style={{width: size, height: size}} />;
}

export function CroppedImage({image, size}: {image: WidgetImage; size: Size}): ReactElement {
  const {width, height, left, top} = getImageFrame(image, size);
  return (
    <OverlapWidget style={size}>
      {/* The native side decodes `file://` URIs, although the type omits them. */}
      <ImageWidget image={image.source as ImageWidgetSource} imageWidth={width} imageHeight={height} style={{width, height, marginLeft: left, marginTop: top}} />
    </OverlapWidget>
  );
}
