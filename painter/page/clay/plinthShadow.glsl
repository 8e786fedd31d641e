// The soft shadow that grounds the plinth on whatever the app puts behind it.

#include "../shaders/include/ground.glsl"

const vec3 SHADOW_COLOR = vec3(0.05, 0.08, 0.22);
const float MAX_OPACITY = 0.5;
// Distances from the plinth's outline, in scene units.
const vec2 FADE_RANGE = vec2(-3.0, 7.0);

void main() {
  float plinthDistance = getPlinthDistance(projectOntoPlane(vView, uFloorLevel).xz);
  float coverage = smoothRamp(FADE_RANGE.y, FADE_RANGE.x, plinthDistance);
  fragmentColor = vec4(SHADOW_COLOR, 1.0) * MAX_OPACITY * coverage * coverage;
}
