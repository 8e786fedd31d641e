// Blends a rainbow over the backdrop, behind the town.

#include "../include/sky.glsl"

// In view units.
const float HALF_WIDTH = 6.5;

// The center and the radius.
uniform vec3 uCircle;

void main() {
  float across = (distance(vView, uCircle.xy) - uCircle.z) / HALF_WIDTH;
  vec3 spectrum = saturate(1.0 - abs(across - vec3(0.5, 0.0, -0.55)) * 1.6) + vec3(0.4, 0.0, 0.0) * saturate(1.0 - abs(across + 0.85) * 3.0);
  float opacity = smoothRamp(1.2, 0.5, abs(across)) * smoothRamp(0.02, 0.23, getAltitude(vView)) * 0.3 * smoothRamp(-55.0, 60.0, vView.x * sign(uCircle.x + 1e-3));
  fragmentColor = vec4(spectrum * 1.05 + 0.22, 1.0) * opacity;
}
