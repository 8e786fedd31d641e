import {type ComponentType, createContext, useContext} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';

import {FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES, useTheme, type ColorName, type FontWeight, type TextStyleName} from '@veduta/app/theme';

export interface StyledTextProps extends TextProps {
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Pass 1 inside a `Row` to take the remaining width and wrap. */
  flex?: number;
}

/** Lowers the maximum scale of all text inside it. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALES.body);

function createTextComponent(styleName: TextStyleName, maxFontScale: number = MAX_FONT_SCALES.body): ComponentType<StyledTextProps> {
  return function StyledText({color = 'text', weight, align, flex, style, ...textProps}: StyledTextProps) {
    const {colors} = useTheme();
    const maxFontSizeMultiplier = Math.min(maxFontScale, useContext(MaxFontScaleContext));
    const weightStyle = weight && {fontFamily: FONT_FAMILIES[weight]};
    return (
      <Text maxFontSizeMultiplier={maxFontSizeMultiplier} {...textProps} style={[TEXT_STYLES[styleName], {color: colors[color], textAlign: align, flex}, weightStyle, style]} />
    );
  };
}

export const HeroText = createTextComponent('hero', 1);
export const LargeTitleText = createTextComponent('largeTitle', MAX_FONT_SCALES.title);
export const TitleText = createTextComponent('title', MAX_FONT_SCALES.title);
export const HeadingText = createTextComponent('heading', MAX_FONT_SCALES.heading);
export const BodyText = createTextComponent('body');
export const SmallText = createTextComponent('small');
export const CapitalsText = createTextComponent('capitals');
export const CaptionText = createTextComponent('caption');
