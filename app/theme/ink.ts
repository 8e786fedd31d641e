import type {ColorName} from '@veduta/app/theme/colors';
import type {TextOverlayStyle} from '@veduta/domain/framing';

export type InkColor = TextOverlayStyle['color'];

/** How text, chips and the status bar are drawn over art. `placeholder` keeps the text readable until the art has loaded. */
export const INK_STYLES: Record<InkColor, {text: ColorName; chip: ColorName; placeholder: ColorName; statusBar: 'light' | 'dark'}> = {
  white: {text: 'whiteInk', chip: 'whiteInkChip', placeholder: 'navyInk', statusBar: 'light'},
  navy: {text: 'navyInk', chip: 'navyInkChip', placeholder: 'onNavySecondary', statusBar: 'dark'},
};
