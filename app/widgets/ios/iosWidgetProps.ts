import {SCHEME_COLORS, type Colors} from '@veduta/app/theme';
import {CONDITION_ICON_COLORS, type ConditionIconName} from '@veduta/app/weather/conditionIcons';
import type {IosWidgetProps} from '@veduta/app/widgets/ios/IosWidget';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';

const SYMBOL_NAMES: Record<ConditionIconName, IosWidgetProps['symbolName']> = {
  sunny: 'sun.max',
  'partly-sunny': 'cloud.sun',
  moon: 'moon',
  'cloudy-night': 'cloud.moon',
  cloudy: 'cloud',
  thermometer: 'thermometer.medium',
  rainy: 'cloud.rain',
  thunderstorm: 'cloud.bolt.rain',
  snow: 'snowflake',
  fog: 'cloud.fog',
  haze: 'sun.haze',
  wind: 'wind',
};

/** Adds what the layout cannot import: the theme's colours and the condition's SF Symbol. */
export function buildIosWidgetProps({images: _images, ...content}: WidgetContent, imageUris: IosWidgetProps['imageUris']): IosWidgetProps {
  const iconName = content.weather?.iconName ?? 'cloudy';
  const pickPalette = (colors: Colors) => ({surface: colors.surface, text: colors.text, textSecondary: colors.textSecondary, symbol: colors[CONDITION_ICON_COLORS[iconName]]});
  return {...content, imageUris, symbolName: SYMBOL_NAMES[iconName], palettes: {light: pickPalette(SCHEME_COLORS.light), dark: pickPalette(SCHEME_COLORS.dark)}};
}
