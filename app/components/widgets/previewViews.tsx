import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {Text} from 'react-native';
import {Path, Svg} from 'react-native-svg';

import {Box} from '@veduta/app/components/core';
import {FONT_FAMILIES} from '@veduta/app/theme';
import type {Frame, WidgetViews} from '@veduta/app/widgets/layouts/widgetViews';

const toFrameStyle = (frame: Frame) => ({position: 'absolute', ...frame}) as const;
const FITTED_STYLE = {flexShrink: 1, maxWidth: '100%'} as const;

export const PREVIEW_VIEWS: WidgetViews = {
  Layers: ({frame, children}) => (
    <Box aria-hidden overflow="hidden" style={toFrameStyle(frame)}>
      {children}
    </Box>
  ),
  Stack: ({frame, direction, align = 'flex-start', background, radius, ...boxProps}) => (
    <Box {...boxProps} align={align} style={[frame ? toFrameStyle(frame) : FITTED_STYLE, {flexDirection: direction, backgroundColor: background, borderRadius: radius}]} />
  ),
  Gradient: ({frame, from, to, isHorizontal}) => <LinearGradient colors={[from, to]} start={[0, 0]} end={isHorizontal ? [1, 0] : [0, 1]} style={toFrameStyle(frame)} />,
  Picture: ({frame, uri}) => <Image source={uri} alt="" style={toFrameStyle(frame)} />,
  Label: ({text, size, color, weight = 'bold', maxLines = 1}) => (
    <Text allowFontScaling={false} numberOfLines={maxLines} style={{maxWidth: '100%', flexShrink: maxLines > 1 ? 1 : 0, fontFamily: FONT_FAMILIES[weight], fontSize: size, color}}>
      {text}
    </Text>
  ),
  Glyph: ({shapes, size}) => (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{flexShrink: 0}}>
      {shapes.map(({path, ...paint}) => (
        <Path key={path} d={path} {...paint} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  ),
};
