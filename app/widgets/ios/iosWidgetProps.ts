import {SCHEME_COLORS} from '@veduta/app/theme';
import type {IosWidgetProps} from '@veduta/app/widgets/ios/IosWidget';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';

const SYMBOL_NAMES: IosWidgetProps['symbolNames'] = {
  sunny: 'sun.max.fill',
  'partly-sunny': 'cloud.sun.fill',
  moon: 'moon.fill',
  'cloudy-night': 'cloud.moon.fill',
  cloudy: 'cloud.fill',
  thermometer: 'thermometer.medium',
  rainy: 'cloud.rain.fill',
  thunderstorm: 'cloud.bolt.rain.fill',
  snow: 'snowflake',
  fog: 'cloud.fog.fill',
  haze: 'sun.haze.fill',
  wind: 'wind',
  warning: 'exclamationmark.triangle.fill',
  clock: 'clock',
};
const FOOTER_COLORS = {background: SCHEME_COLORS.light.darkArtChip, text: SCHEME_COLORS.light.onDarkArt};

/** Adds what the layout cannot import. The JSON round trip drops `undefined` fields, which UserDefaults rejects. */
export function buildIosWidgetProps(content: WidgetContent): IosWidgetProps {
  const props: IosWidgetProps = {...content, symbolNames: SYMBOL_NAMES, footerColors: FOOTER_COLORS};
  return JSON.parse(JSON.stringify(props)) as IosWidgetProps;
}
