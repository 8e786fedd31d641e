// Blends the plinth's reflection over a wet or polished floor.

#include "../../../shaders/include/ground.glsl"

const int SEARCH_STEP_COUNT = 8;
const int TAP_COUNT = 10;
// In scene units.
const float PLINTH_HALF_WIDTH = 65.5;

uniform sampler2D uTown;

void main() {
  // Steps up the picture to the foot of the plinth, about which the reflection is mirrored.
  float zoom = getViewScale(vec3(0.0));
  float rise = 0.0;
  float plinthDistance = 0.0;
  for (int searchStep = 0; searchStep < SEARCH_STEP_COUNT; searchStep++) {
    plinthDistance = getPlinthDistance(projectOntoPlane(vView + vec2(0.0, rise), uFloorLevel).xz);
    rise += max(plinthDistance, 0.0) * getCameraDirection().y * 1.15 * zoom;
  }
  float wobble = (getNoise(vView * vec2(0.3, 1.6)) - 0.5) * uWetness * 0.7;
  vec4 reflection = vec4(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    vec2 blur = getDiscPoint(tap, TAP_COUNT) * vec2(0.05, 0.12 + 0.35 * uWetness) * rise;
    reflection += sampleLayer(uTown, toTownUv(vView + vec2(wobble, 2.0 * rise) + blur)) / float(TAP_COUNT);
  }
  fragmentColor = reflection * smoothRamp(1.5, 0.3, plinthDistance) * smoothRamp(0.0, rise + 0.1, PLINTH_HALF_WIDTH * zoom - abs(vView.x - projectPoint(vec3(0.0)).x)) * smoothRamp(17.0, -4.0, rise / zoom) * vColor.a;
}
