// Drags reflections down the wet paper: a little in water, and into long streaks on a street.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "../include/pigment.glsl"

const int TAP_RADIUS = 3;
// Between taps, in view units.
const float WATER_SPACING = 0.22;
const float STREET_SPACING = 0.7;

uniform sampler2D uReflection;

void main() {
  float spacing = isWater(readSurface(toTexel(vView))) ? WATER_SPACING : STREET_SPACING;
  vec4 sum = vec4(0.0);
  for (int tap = -TAP_RADIUS; tap <= TAP_RADIUS; tap++) {
    sum += sampleLayer(uReflection, toTownUv(vView + vec2(0.0, float(tap) * spacing)));
  }
  fragmentColor = blendPigment(tintGray(sum.rgb * DENSITY_RANGE / max(sum.a, 0.01)), 1.0) * saturate(sum.a * 4.0);
}
