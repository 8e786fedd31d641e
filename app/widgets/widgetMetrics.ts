// Shared by the Android layout and the in-app preview. The iOS layout cannot import them.

export const WIDGET_CORNER_RADIUS = 22;

/** Fractions of the small widget's height. Its scrim is at full strength down to `holdEnd` and gone at `fadeEnd`. */
export const SCRIM_STOPS = {holdEnd: 0.36, fadeEnd: 0.62};
