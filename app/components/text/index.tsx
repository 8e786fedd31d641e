import type {ComponentType} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';

import {FONT_FAMILIES, TEXT_STYLES, useTheme, type ColorName, type FontWeight, type TextStyleName} from '@veduta/app/theme';

export interface StyledTextProps extends TextProps {
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Pass 1 inside a `Row` to take the remaining width and wrap. */
  flex?: number;
}

function createTextComponent(styleName: TextStyleName, defaultProps: TextProps = {}): ComponentType<StyledTextProps> {
  return function StyledText({color = 'text', weight, align, flex, style, ...textProps}: StyledTextProps) {
    const {colors} = useTheme();
    const weightStyle = weight && {fontFamily: FONT_FAMILIES[weight]};
    return <Text {...defaultProps} {...textProps} style={[TEXT_STYLES[styleName], {color: colors[color], textAlign: align, flex}, weightStyle, style]} />;
  };
}

/** Large styles scale less with the user's text size, as the system's own titles do. */
const TITLE_PROPS: TextProps = {maxFontSizeMultiplier: 1.5};

export const HeroText = createTextComponent('hero', {allowFontScaling: false});
export const DisplayText = createTextComponent('display', TITLE_PROPS);
export const LargeTitleText = createTextComponent('largeTitle', TITLE_PROPS);
export const TitleText = createTextComponent('title', TITLE_PROPS);
export const HeadingText = createTextComponent('heading');
export const BodyText = createTextComponent('body');
export const SmallText = createTextComponent('small');
export const CapitalsText = createTextComponent('capitals');
export const CaptionText = createTextComponent('caption');
