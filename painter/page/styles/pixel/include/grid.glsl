// The pixel grid, and ordered dithering on it.

#ifndef GRID
#define GRID

uniform vec2 uGridSize;

// The column and row of this fragment, from the bottom left of the frame.
vec2 getCell(vec2 view) {
  return floor(((view - uFrameArea.xy) / uFrameArea.zw + 0.5) * uGridSize);
}

// In view units. Unlike `uPixelSize`, it is the same in a supersampled pass.
float getCellSize() {
  return uFrameArea.z / uGridSize.x;
}

// The scene units that one pixel covers at `position`.
float getCellSpan(vec3 position) {
  return getCellSize() / getViewScale(position);
}

// Rounds `value` to a whole number. Over `blendWidth` of each step, it dithers between the two nearest.
float ditherToInteger(float value, float blendWidth, vec2 cell) {
  return floor(value + 0.5 + (getBayerThreshold(cell) - 0.5) * blendWidth);
}

// Rounds `value` to a multiple of 1 / `stepCount` in the same way.
float ditherToSteps(float value, float stepCount, float blendWidth, vec2 cell) {
  return ditherToInteger(value * stepCount, blendWidth, cell) / stepCount;
}

#endif
