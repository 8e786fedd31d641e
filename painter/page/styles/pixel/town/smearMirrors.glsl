// Stretches the reflections in wet streets into upright streaks, and calms those in water.

#include "../include/palette.glsl"

const int TAP_COUNT = 7;
// In pixels between taps.
const float STREET_TAP_SPACING = 3.0;
const float WATER_TAP_SPACING = 1.0;

uniform sampler2D uSwatches;
uniform sampler2D uMirrors;

void main() {
  float role = readSwatch(uSwatches, vView).role;
  float spacing = (role == ROLE_STREET && isPerspective() ? STREET_TAP_SPACING : WATER_TAP_SPACING) * uPixelSize;
  vec4 sum = vec4(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    vec2 view = vView + vec2(0.0, float(tap - TAP_COUNT / 2) * spacing);
    vec3 color = sampleLayer(uMirrors, toTownUv(view)).rgb;
    // Lights outweigh their surroundings, so that their streaks stay bright.
    float weight = float(readSwatch(uSwatches, view).role == role && color != vec3(0.0)) * (0.15 + pow(color.r, 4.0));
    sum += vec4(color, 1.0) * weight;
  }
  fragmentColor = vec4(sum.rgb / max(sum.a, 1e-4), sampleLayer(uMirrors, toTownUv(vView)).a);
}
