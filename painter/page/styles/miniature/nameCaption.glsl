// The town's name in ivory capitals, over a soft shadow that keeps it readable on any ground.

#include "../../shaders/include/ground.glsl"

const int SHADOW_TAP_COUNT = 12;
const vec3 LETTER_COLOR = vec3(1.0, 0.97, 0.9);
const vec3 SHADOW_COLOR = vec3(0.04, 0.05, 0.12);
const float SCRIM_OPACITY = 0.24;
// In view units.
const float SHADOW_RADIUS = 0.8;

// The area of the name's texture.
uniform vec4 uCaptionArea;

float readLetters(vec2 view) {
  vec2 uv = toAreaUv(view, uCaptionArea);
  return uv == saturate(uv) ? sampleLayer(uName, uv).a : 0.0;
}

void main() {
  mat2 rotation = getRotation(getBayerThreshold(gl_FragCoord.xy) * TAU);
  float shadow = 0.0;
  for (int tap = 0; tap < SHADOW_TAP_COUNT; tap++) {
    shadow += readLetters(vView + rotation * getDiscPoint(tap, SHADOW_TAP_COUNT) * SHADOW_RADIUS) / float(SHADOW_TAP_COUNT);
  }
  float scrim = SCRIM_OPACITY * smoothRamp(1.0, 0.0, abs(vLocal.y)) * smoothRamp(1.0, 0.15, abs(vLocal.x));
  fragmentColor = mix(vec4(SHADOW_COLOR, 1.0) * (scrim + shadow * 0.6), vec4(LETTER_COLOR, 1.0), readLetters(vView));
}
