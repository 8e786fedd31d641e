import {PixelRatio, type TextStyle} from 'react-native';

import latoBlack from '@veduta/app/assets/fonts/Lato-Black.ttf';
import latoBold from '@veduta/app/assets/fonts/Lato-Bold.ttf';
import latoRegular from '@veduta/app/assets/fonts/Lato-Regular.ttf';

export const FONT_FAMILIES = {regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black'} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const FONT_ASSETS = {[FONT_FAMILIES.regular]: latoRegular, [FONT_FAMILIES.bold]: latoBold, [FONT_FAMILIES.black]: latoBlack};

// iOS shifts or clips text whose line height is below Lato's own 1.2 em, so the two numeral styles use negative margins instead.
export const TEXT_STYLES = {
  hero: {fontFamily: FONT_FAMILIES.black, fontSize: 88, lineHeight: 106, marginVertical: -9, letterSpacing: -2},
  largeTitle: {fontFamily: FONT_FAMILIES.black, fontSize: 32, lineHeight: 39, letterSpacing: 0.2},
  title: {fontFamily: FONT_FAMILIES.black, fontSize: 28, lineHeight: 34, letterSpacing: 0.2},
  heading: {fontFamily: FONT_FAMILIES.black, fontSize: 20, lineHeight: 24, letterSpacing: -0.2},
  body: {fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.2},
  small: {fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 21, letterSpacing: -0.1},
  capitals: {fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18, letterSpacing: 0.4, textTransform: 'uppercase'},
  caption: {fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;
export type TextStyleName = keyof typeof TEXT_STYLES;

/**
 * How far text follows the user's text size. `compact` is for text that cannot scroll or widen, such as a pinned footer or a grid tile.
 * Titles and the header bar scale less than body text, as the system's own do.
 */
export const MAX_FONT_SCALES = {body: 2, heading: 1.7, title: 1.5, compact: 1.25, bar: 1.1} as const;

/** The current scale of body text, for a length that must grow with it. */
export function getBodyFontScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALES.body);
}
