// Writes the smooth fields that shape the sky's washes: the depths below the crests of three cloud banks (rgb), and brush streaks (a).

#include "../include/skyHeights.glsl"

// For each bank, in view units: the width of its largest lobes, and how far its crest rises and falls.
const vec3 LOBE_WIDTHS = vec3(34.0, 25.0, 16.0);
const vec3 SWELLS = vec3(30.0, 34.0, 18.0);
const float LOBES_PER_TILE = 8.0;

// The slant of the brush strokes, in radians.
uniform float uStrokeSlant;

float getBankDepth(int bank) {
  vec2 point = vView + uSeedOffset * (5.0 + float(bank));
  float swell = (getNoise(vec2(point.x * 0.016, uSeedOffset.y + 9.0 * float(bank))) - 0.5) * SWELLS[bank];
  float crest = getBankCrests()[bank] + swell - vView.x * uStrokeSlant * 0.35;
  vec2 sheared = vec2((point.x - vView.y * uWind * uWindSign * 0.7) * (1.0 - 0.3 * uWind), point.y * 1.35);
  return crest - vView.y + (getBillows(sheared / (LOBE_WIDTHS[bank] * LOBES_PER_TILE)) - 0.58) * LOBE_WIDTHS[bank] * 0.66;
}

void main() {
  vec2 strokePoint = (getRotation(uStrokeSlant * 0.8) * vView + uSeedOffset * 5.0) * vec2(0.012, 0.11);
  vec2 rainPoint = vec2(vView.x + vView.y * uWindSign * (0.12 + 0.7 * uWind), vView.y) * vec2(0.1, 0.006) + uSeedOffset;
  fragmentColor = vec4(getBankDepth(0), getBankDepth(1), getBankDepth(2), getFractalNoise(uRainfall > 0.0 ? rainPoint : strokePoint) - 0.5);
}
