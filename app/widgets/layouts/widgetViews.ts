import type {ReactElement, ReactNode} from 'react';

import type {FontWeight} from '@veduta/app/theme';
import type {WidgetArt} from '@veduta/app/widgets/widgetArt';
import type {WidgetWeather} from '@veduta/app/widgets/widgetWeather';
import type {Size} from '@veduta/domain/framing';

export const WIDGET_CORNER_RADIUS = 22;

/** A position in the enclosing `Layers`. */
export interface Frame extends Size {
  left: number;
  top: number;
}

export interface StackProps {
  frame?: Frame;
  /** Without `frame` or `width`, a stack fits its content. It never stretches its children. */
  width?: number;
  direction?: 'row' | 'column';
  align?: 'flex-start' | 'center' | 'flex-end';
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  gap?: number;
  paddingX?: number;
  paddingY?: number;
  background?: string;
  radius?: number;
  children?: ReactNode;
}

export interface LabelProps {
  text: string;
  size: number;
  color: string;
  weight?: FontWeight;
  maxLines?: number;
}

/** A shape on a 24-unit grid. */
export interface GlyphShape {
  path: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** The primitives that the shared layouts are drawn with: Android's widget views, or React Native's in the preview. */
export interface WidgetViews {
  /** Stacks its children from back to front, and clips them. */
  Layers: (props: {frame: Frame; children: ReactNode}) => ReactElement;
  Stack: (props: StackProps) => ReactElement;
  Gradient: (props: {frame: Frame; from: string; to: string; isHorizontal?: boolean}) => ReactElement;
  Picture: (props: {frame: Frame; uri: string}) => ReactElement;
  Label: (props: LabelProps) => ReactElement;
  Glyph: (props: {shapes: GlyphShape[]; size: number}) => ReactElement;
}

/** Android's library calls a layout as a plain function. So it cannot use hooks, return null or contain a fragment. */
export interface LayoutProps {
  views: WidgetViews;
  size: Size;
  art: WidgetArt;
  weather: WidgetWeather;
}
