// Blends the plinth's reflection over a wet or polished floor.

#include "../../../shaders/include/ground.glsl"

const int SEARCH_STEP_COUNT = 8;
const int TAP_COUNT = 6;

uniform sampler2D uTown;

void main() {
  // Steps up the picture to the foot of the plinth, about which the reflection is mirrored.
  float rise = 0.0;
  float plinthDistance = 0.0;
  for (int searchStep = 0; searchStep < SEARCH_STEP_COUNT; searchStep++) {
    plinthDistance = getPlinthDistance(projectOntoPlane(vView + vec2(0.0, rise), uFloorLevel).xz);
    rise += max(plinthDistance, 0.0) * getCameraDirection().y * 1.15;
  }
  float wobble = (getNoise(vView * vec2(0.3, 1.6)) - 0.5) * uWetness * 1.6;
  vec4 reflection = vec4(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    vec2 blur = getDiscPoint(tap, TAP_COUNT) * vec2(0.05, 0.12) * rise;
    reflection += sampleLayer(uTown, toTownUv(vView + vec2(wobble, 2.0 * rise) + blur)) / float(TAP_COUNT);
  }
  fragmentColor = reflection * smoothRamp(1.5, 0.3, plinthDistance) * smoothRamp(17.0, -4.0, rise) * vColor.a;
}
