// The pixel grid, and ordered dithering on it.

#ifndef GRID
#define GRID

uniform vec2 uGridSize;

// The column and row of this fragment, from the bottom left of the frame.
vec2 getCell(vec2 view) {
  return floor(((view - uFrameArea.xy) / uFrameArea.zw + 0.5) * uGridSize);
}

// Rounds `value` to a whole number. Over `blendWidth` of each step, it dithers between the two nearest.
float ditherToInteger(float value, float blendWidth, vec2 cell) {
  return floor(value + 0.5 + (getBayerThreshold(cell) - 0.5) * blendWidth);
}

#endif
