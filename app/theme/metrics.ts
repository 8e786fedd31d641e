/** Lengths are in points. */
export const GUTTER = 16;
export const SECTION_GAP = 8;
export const MIN_TARGET_SIZE = 44;

export const RADII = {tag: 6, thumbnail: 8, control: 12, card: 16, sheet: 20, full: 999} as const;
export type RadiusName = keyof typeof RADII;

export const HEIGHTS = {button: 50, row: 48, header: 48, forecastRow: 52, chip: 36, tabBar: 49} as const;
export const ICON_SIZES = {regular: 24, button: 20, chip: 16} as const;

export const SHADOWS = {toast: '0 2px 10px #0C1B3829', card: '0 6px 16px #0C1B3833', frame: '0 12px 28px #080E1C73'} as const;

export const PRESSED_SCALE = 0.98;
export const SCENE_FADE_MS = 400;
