/** Sheets reach past both sides of the picture, so that they can slide. */
export const SHEET_HALF_WIDTH = 76;

/** The distance along z between two rows. */
export const ROW_GAP = 8;

/** The distance along z between two pieces that are glued together. */
export const PIECE_GAP = 1.3;

/** Rows start at `back`. Those behind `town` are the distance, which takes on the colour of the sky. */
export const ROW_DEPTHS = {back: -390, town: -260} as const;
