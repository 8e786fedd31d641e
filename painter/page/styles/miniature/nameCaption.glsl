// The town's name in ivory capitals over a soft shadow. On snow or pale ground the two colors are swapped.

#include "../../shaders/include/ground.glsl"

const int SHADOW_TAP_COUNT = 8;
const vec3 LIGHT_COLOR = vec3(1.0, 0.98, 0.93);
const vec3 DARK_COLOR = vec3(0.07, 0.08, 0.24);
const float SCRIM_OPACITY = 0.42;
// In view units.
const float SHADOW_RADIUS = 0.8;
const int GROUND_TAP_COUNT = 16;
const float PALE_GROUND_LUMINANCE = 0.7;

uniform sampler2D uTown;
// The area of the name's texture.
uniform vec4 uCaptionArea;

float readLetters(vec2 view) {
  vec2 uv = toAreaUv(view, uCaptionArea);
  return uv == saturate(uv) ? sampleLayer(uName, uv).a : 0.0;
}

bool isOnPaleGround() {
  float sum = 0.0;
  for (int tap = 0; tap < GROUND_TAP_COUNT; tap++) {
    vec2 view = uCaptionArea.xy + getDiscPoint(tap, GROUND_TAP_COUNT) * uCaptionArea.zw * vec2(0.3, 0.6);
    sum += getLuminance(fetchLayer(uTown, toTownUv(view)).rgb);
  }
  return sum > PALE_GROUND_LUMINANCE * float(GROUND_TAP_COUNT);
}

void main() {
  mat2 rotation = getRotation(getBayerThreshold(gl_FragCoord.xy) * TAU);
  float shadow = 0.0;
  for (int tap = 0; tap < SHADOW_TAP_COUNT; tap++) {
    shadow += readLetters(vView + rotation * getDiscPoint(tap, SHADOW_TAP_COUNT) * SHADOW_RADIUS) / float(SHADOW_TAP_COUNT);
  }
  float scrim = SCRIM_OPACITY * smoothRamp(1.0, 0.0, abs(vLocal.y)) * smoothRamp(1.0, 0.15, abs(vLocal.x));
  bool isSwapped = isOnPaleGround();
  float backingOpacity = min((scrim + shadow * 0.6) * (isSwapped ? 1.2 : 1.0), 0.85);
  fragmentColor = mix(vec4(isSwapped ? LIGHT_COLOR : DARK_COLOR, 1.0) * backingOpacity, vec4(isSwapped ? DARK_COLOR : LIGHT_COLOR, 1.0), readLetters(vView));
}
