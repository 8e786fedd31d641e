import {type ColorProp, FlexWidget, type FlexWidgetStyle, ImageWidget, type ImageWidgetSource, OverlapWidget, SvgWidget, TextWidget} from 'react-native-android-widget';

import {FONT_FAMILIES} from '@veduta/app/theme';
import type {Frame, GlyphShape, WidgetViews} from '@veduta/app/widgets/layouts/widgetViews';

function toFrameStyle({left, top, width, height}: Frame): FlexWidgetStyle {
  return {marginLeft: left, marginTop: top, width, height};
}

function toSvg(shapes: GlyphShape[]): string {
  const paths = shapes.map(({path, fill, stroke, strokeWidth}) => `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
}

export const ANDROID_VIEWS: WidgetViews = {
  Layers: ({frame, children}) => <OverlapWidget style={toFrameStyle(frame)}>{children}</OverlapWidget>,
  Stack: ({frame, width, direction, align, justify, gap, paddingX, paddingY, background, radius, children}) => (
    <FlexWidget
      style={{
        ...(frame ? toFrameStyle(frame) : {width}),
        flexDirection: direction,
        alignItems: align,
        justifyContent: justify,
        flexGap: gap,
        paddingHorizontal: paddingX,
        paddingVertical: paddingY,
        backgroundColor: background as ColorProp | undefined,
        borderRadius: radius,
      }}>
      {children}
    </FlexWidget>
  ),
  Gradient: ({frame, from, to, isHorizontal}) => (
    <FlexWidget style={{...toFrameStyle(frame), backgroundGradient: {from: from as ColorProp, to: to as ColorProp, orientation: isHorizontal ? 'LEFT_RIGHT' : 'TOP_BOTTOM'}}} />
  ),
  // The native side decodes `file://` URIs, although the type omits them.
  Picture: ({frame, uri}) => <ImageWidget image={uri as ImageWidgetSource} imageWidth={frame.width} imageHeight={frame.height} style={toFrameStyle(frame)} />,
  // The widget is a bitmap of fixed size, so its text does not follow the user's text size.
  Label: ({text, size, color, weight = 'bold', maxLines = 1}) => (
    <TextWidget text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={{fontFamily: FONT_FAMILIES[weight], fontSize: size, color: color as ColorProp}} />
  ),
  Glyph: ({shapes, size}) => <SvgWidget svg={toSvg(shapes)} style={{width: size, height: size}} />,
};
