// Measures the sharp shadows of glued pieces (x). Any block of 2 x 2 pixels averages to a smooth result.

#include "../include/paper.glsl"
#include "paperHeight.glsl"

const int TAP_COUNT = 4;
// In view units.
const float SHADOW_REACH = 1.5;
// A face that is less steep than this casts no shadow on itself.
const float MIN_SLOPE = 1.15;

void main() {
  float height = readHeight(vec2(0.0));
  // Each block of four texels shares out its taps evenly.
  ivec2 quadrant = ivec2(gl_FragCoord.xy) & 1;
  float jitter = (float(quadrant.x + 2 * quadrant.y) + 0.5) * 0.25;
  float occlusion = 0.0;
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    float fraction = (float(tap) + jitter) / float(TAP_COUNT);
    float tapDistance = 0.1 + SHADOW_REACH * fraction * fraction;
    occlusion += saturate(((readHeight(TO_LAMP * tapDistance) - height) / tapDistance - MIN_SLOPE) * 1.5);
  }
  fragmentColor = vec4(occlusion / float(TAP_COUNT), 0.0, 0.0, 1.0);
}
