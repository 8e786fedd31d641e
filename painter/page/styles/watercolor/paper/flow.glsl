// Writes the fields of `Flow`. The painting is a vignette below, and runs off the sheet above, where the app shows text.

// In view units.
const vec2 VIGNETTE_CENTRE = vec2(0.0, 8.0);
const vec2 VIGNETTE_RADII = vec2(66.0, 37.5);
// The sheet stays blank below this, for the town's name.
const float MARGIN_TOP = -35.0;

void main() {
  vec2 point = vView + uSeedOffset * 7.0;
  vec2 warped = point + (vec2(getFractalNoise(point * 0.04), getFractalNoise(point * 0.04 + 17.0)) - 0.5) * 26.0;
  vec3 noises = vec3(getFractalNoise(warped * vec2(0.026, 0.05)), getFractalNoise(warped * 0.024 + 40.0), getFractalNoise(warped * 0.033 + 21.0));

  vec2 offset = vec2(abs(vView.x), max(VIGNETTE_CENTRE.y - vView.y, 0.0)) / (VIGNETTE_RADII + 26.0 * smoothRamp(55.0, 118.0, vView.y));
  vec2 powers = pow(offset, vec2(2.7));
  float brushStrokes = getFractalNoise(vec2(point.x * 0.022, (point.y + vView.x * 0.08) * 0.17)) - 0.5;
  float paintedDepth = (1.0 - pow(powers.x + powers.y, 1.0 / 2.7)) * 42.0 + brushStrokes * 21.0;
  fragmentColor = vec4(noises - 0.5, paintedDepth - 14.0 * smoothRamp(MARGIN_TOP + 6.0, MARGIN_TOP - 4.0, vView.y + 0.0016 * vView.x * vView.x + 7.0 * (getNoise(point * 0.08) - 0.6)));
}
