import type {ColorName} from '@veduta/app/theme/colors';
import type {Ink} from '@veduta/domain/framing';

export type InkColor = Ink['color'];

/** How text, chips and the status bar are drawn over art. */
export const INK_STYLES: Record<InkColor, {text: ColorName; chip: ColorName; statusBar: 'light' | 'dark'}> = {
  white: {text: 'whiteInk', chip: 'whiteInkChip', statusBar: 'light'},
  navy: {text: 'navyInk', chip: 'navyInkChip', statusBar: 'dark'},
};
