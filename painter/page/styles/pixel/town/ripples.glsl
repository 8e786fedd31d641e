// What all of Pixel's water shares.

// In pixels.
const float RIPPLE_SPACING = 13.0;

// Short level strokes that grow and shrink.
bool isOnRipple(vec2 cell) {
  vec2 stroke = vec2((cell.x + getCellNoise(cell.yy) * 40.0) / RIPPLE_SPACING, cell.y);
  float random = getCellNoise(stroke);
  float halfLength = (2.4 + 1.6 * uWind) * sin(TAU * (uPhase * 2.0 + random * 29.0));
  return random > 0.74 - 0.14 * uWind && abs(fract(stroke.x) - 0.5) * RIPPLE_SPACING < halfLength;
}

// Water shows more of a warm sky, with which its own colour would mix to grey.
float getWaterSkyFraction() {
  return uSkyRamp[3].r > uSkyRamp[3].g * 1.2 ? 0.7 : 0.3 + 0.25 * uOvercast;
}
