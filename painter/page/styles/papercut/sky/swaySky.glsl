// Rocks the sheets of the sky during the loop, and brightens them with lightning. Both end below the app's text and inside a surround.
#include "../../../shaders/include/shapes.glsl"

// In view units.
const vec2 SWAY = vec2(2.2, 1.1);
const float REST_DISTANCE = 24.0;
const vec2 SWAY_FREQUENCY = vec2(0.011, 0.004);
const float FLASH_GAIN = 0.22;

uniform sampler2D uSky;
uniform float uFlash;
// The distance from the centre line (x) and the view y beyond which the sheets rest.
uniform vec2 uRestLimits;

void main() {
  vec2 clearance = uRestLimits - vec2(abs(vView.x), vView.y);
  float freedom = smoothRamp(0.0, REST_DISTANCE, min(clearance.x, clearance.y));
  vec2 start = vView.yx * SWAY_FREQUENCY + 0.25;
  // Subtracting the wave at phase 0 leaves a still untouched.
  vec2 offset = (getWave(start + uPhase) - getWave(start)) * SWAY * freedom;
  fragmentColor = vec4(sampleLayer(uSky, toFrameUv(vView + offset)).rgb * (1.0 + FLASH_GAIN * uFlash * freedom), 1.0);
}
