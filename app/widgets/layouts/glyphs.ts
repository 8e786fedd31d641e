import {type ColorName, type OverlayColor, SCHEME_COLORS} from '@veduta/app/theme';
import {ICON_STROKE_WIDTH, WEATHER_ICON_LAYERS} from '@veduta/app/weather/conditionIconLayers';
import type {ConditionIconName} from '@veduta/app/weather/conditionIcons';
import type {GlyphShape} from '@veduta/app/widgets/layouts/widgetViews';

const SYMBOL_STROKE_WIDTH = 2.4;
const SYMBOL_PATHS = {
  umbrella: 'M2.5 13a9.5 9.5 0 0 1 19 0ZM12 13v6a2.4 2.4 0 0 1-4.8 0',
  warning: 'M12 3l10 18H2ZM12 10v4.2M12 17.6v.1',
  clock: 'M2.5 12a9.5 9.5 0 1 0 19 0 9.5 9.5 0 1 0-19 0M12 6.5V12l4 2',
};

/** Over art, the outlines take the color of the text. */
const ICON_PALETTES = {
  white: {...SCHEME_COLORS.dark, textSecondary: SCHEME_COLORS.dark.onDarkArt, cloudFill: SCHEME_COLORS.dark.onDarkArt, accent: SCHEME_COLORS.light.accentMuted},
  navy: {...SCHEME_COLORS.light, textSecondary: SCHEME_COLORS.light.brand},
};

export function getConditionShapes(name: ConditionIconName, overlayColor: OverlayColor): GlyphShape[] {
  const getPaint = (colorName: ColorName) => (colorName === 'transparent' ? 'none' : ICON_PALETTES[overlayColor][colorName]);
  return WEATHER_ICON_LAYERS[name].map(({path, fill, stroke}) => ({path, fill: getPaint(fill), stroke: getPaint(stroke), strokeWidth: ICON_STROKE_WIDTH}));
}

export function getSymbolShapes(name: keyof typeof SYMBOL_PATHS, color: string): GlyphShape[] {
  return [{path: SYMBOL_PATHS[name], fill: 'none', stroke: color, strokeWidth: SYMBOL_STROKE_WIDTH}];
}
