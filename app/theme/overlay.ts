import type {ColorName} from '@veduta/app/theme/colors';
import {TEXT_OVERLAY_COLORS, type TextOverlayStyle} from '@veduta/domain/framing';

export type OverlayColor = TextOverlayStyle['color'];

/** How text, chips and the status bar are drawn over art. `placeholder` keeps the text readable until the art has loaded. */
export const OVERLAY_STYLES: Record<OverlayColor, {text: ColorName; chip: ColorName; placeholder: ColorName; statusBar: 'light' | 'dark'}> = {
  white: {text: 'onDarkArt', chip: 'darkArtChip', placeholder: 'onLightArt', statusBar: 'light'},
  navy: {text: 'onLightArt', chip: 'lightArtChip', placeholder: 'onBrandSecondary', statusBar: 'dark'},
};

/** Returns the scrim of `overlay` as `#rrggbbaa`. `strength` scales its opacity. */
export function getScrimColor({color, scrimOpacity}: TextOverlayStyle, strength = 1): string {
  const alpha = Math.round(scrimOpacity * strength * 255);
  return TEXT_OVERLAY_COLORS[color].scrim + alpha.toString(16).padStart(2, '0');
}
