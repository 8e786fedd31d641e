// The town's name in ivory capitals over a soft shadow. On snow or pale ground the two colors are swapped.

#include "../../shaders/include/ground.glsl"

const int SHADOW_TAP_COUNT = 8;
const vec3 LIGHT_COLOR = vec3(1.0, 0.98, 0.93);
const vec3 DARK_COLOR = vec3(0.07, 0.08, 0.24);
const float SCRIM_OPACITY = 0.42;
// In view units.
const float SHADOW_RADIUS = 0.8;

// The output of measureGround.glsl.
uniform sampler2D uIsGroundPale;
// The area of the name's texture.
uniform vec4 uCaptionArea;

float readLetters(vec2 view) {
  vec2 uv = toAreaUv(view, uCaptionArea);
  return uv == saturate(uv) ? sampleLayer(uName, uv).a : 0.0;
}

void main() {
  mat2 rotation = getRotation(getBayerThreshold(gl_FragCoord.xy) * TAU);
  float shadow = 0.0;
  for (int tap = 0; tap < (HAS_LETTERS ? SHADOW_TAP_COUNT : 0); tap++) {
    shadow += readLetters(vView + rotation * getDiscPoint(tap, SHADOW_TAP_COUNT) * SHADOW_RADIUS) / float(SHADOW_TAP_COUNT);
  }
  vec2 scrimPoint = (vView - uTargetArea.xy) * 2.0 / uTargetArea.zw;
  float scrim = SCRIM_OPACITY * smoothRamp(1.0, 0.0, abs(scrimPoint.y)) * smoothRamp(1.0, 0.15, abs(scrimPoint.x));
  bool isSwapped = texelFetch(uIsGroundPale, ivec2(0), 0).r > 0.5;
  float backingOpacity = min((scrim + shadow * 0.6) * (isSwapped ? 1.2 : 1.0), 0.85);
  fragmentColor = mix(vec4(isSwapped ? LIGHT_COLOR : DARK_COLOR, 1.0) * backingOpacity, vec4(isSwapped ? DARK_COLOR : LIGHT_COLOR, 1.0), HAS_LETTERS ? readLetters(vView) : 0.0);
}
