// The starburst of a lamp that the camera sees, and its halo in damp air.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/glare.glsl"

const int TAP_COUNT = 4;
// As a fraction of the sprite's size.
const float LAMP_RADIUS = 0.035;
const vec3 FLARE_COLOR = vec3(1.0, 0.76, 0.42);

void main() {
  vec2 center = vParameters.xy;
  float visibility = 0.0;
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    visibility += float(readMaterial(toTexel(center + getDiscPoint(tap, TAP_COUNT) * vSize * LAMP_RADIUS)) == MATERIAL_LAMP);
  }
  float falloff = smoothRamp(1.0, 0.0, length(vLocal));
  float halo = falloff * falloff * (0.12 + 0.3 * max(uWetness, max(uFog, uSnowfall)));
  float starburst = 0.42 * getGlare(vLocal) + 0.24 * getGlare(getRotation(PI / 4.0) * vLocal * 1.5);
  fragmentColor = vec4(FLARE_COLOR, 0.55) * min(halo + starburst, 1.0) * min(visibility / 2.0, 1.0) * uLampLevel;
}
