import type {ReactElement, Ref} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

import {RADII, useTheme, type ColorName, type RadiusName} from '@veduta/app/theme';

type LayoutProps = Pick<ViewStyle, 'flex' | 'gap' | 'padding' | 'paddingTop' | 'paddingBottom' | 'width' | 'height' | 'minHeight' | 'overflow'>;

export interface BoxProps extends ViewProps, LayoutProps {
  ref?: Ref<View>;
  paddingX?: number;
  paddingY?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  background?: ColorName;
  radius?: RadiusName;
}

/** A view that stacks its children vertically, with layout and theme values as props. */
export function Box(props: BoxProps): ReactElement {
  const {flex, gap, padding, paddingX, paddingY, paddingTop, paddingBottom, width, height, minHeight, overflow, align, justify, background, radius, style, ...viewProps} = props;
  const {colors} = useTheme();
  const boxStyle: ViewStyle = {
    flex,
    gap,
    padding,
    paddingTop,
    paddingBottom,
    width,
    height,
    minHeight,
    overflow,
    paddingHorizontal: paddingX,
    paddingVertical: paddingY,
    alignItems: align,
    justifyContent: justify,
    backgroundColor: background && colors[background],
    borderRadius: radius && RADII[radius],
  };
  return <View {...viewProps} style={[boxStyle, style]} />;
}
