// Measures how nearer sheets shade each pixel. Any block of 2 x 2 pixels averages to a smooth result.

#include "../include/paper.glsl"
#include "paperHeight.glsl"

const int TAP_COUNT = 4;
// In view units.
const float SHADOW_REACH = 3.4;
const float CONTACT_REACH = 3.4;
const float BACKLIGHT_REACH = 6.0;

// How much of the lamp nearer sheets block (x), and how closely they surround this point (y).
vec2 measureOcclusion(float height, float backlighting) {
  // Each block of four texels shares out its taps evenly.
  ivec2 quadrant = ivec2(gl_FragCoord.xy) & 1;
  float jitter = (float(quadrant.x + 2 * quadrant.y) + getCellNoise(gl_FragCoord.xy * 0.5)) * 0.25;
  mat2 rotation = getRotation(jitter * TAU);
  vec2 occlusion = vec2(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    float fraction = (float(tap) + jitter) / float(TAP_COUNT);
    vec2 direction = rotation * normalize(getDiscPoint(tap, TAP_COUNT));
    float shadowDistance = 0.08 + SHADOW_REACH * fraction * fraction;
    float contactDistance = 0.08 + mix(CONTACT_REACH, BACKLIGHT_REACH, backlighting) * fraction * sqrt(fraction);
    // Each row rises from below, so most taps look downwards.
    vec2 contactOffset = (direction * 0.75 - vec2(0.0, 0.4)) * contactDistance;
    occlusion.x += saturate((readHeight((TO_LAMP + direction * 0.35) * shadowDistance) - height) / shadowDistance - 1.7);
    occlusion.y += saturate((readHeight(contactOffset) - height - 0.8 - contactDistance) * 0.3);
  }
  return occlusion / float(TAP_COUNT);
}

void main() {
  fragmentColor = vec4(measureOcclusion(readHeight(vec2(0.0)), getBacklighting()), 0.0, 1.0);
}
