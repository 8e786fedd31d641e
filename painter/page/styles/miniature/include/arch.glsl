// The arch of sky that stands behind a town, between the plinth's side corners.

#ifndef ARCH
#define ARCH

#include "../../../shaders/include/ground.glsl"

// The view y of its center, and its inner radius. The radius is 0 in a picture without an arch.
uniform vec2 uArch;

// In view units. Negative inside.
float getArchDistance(vec2 view) {
  return length(vec2(view.x, max(view.y - uArch.x, 0.0))) - uArch.y;
}

// Whether `view` lies above the land's diagonal, on which the arch stands.
bool isAboveArchFoot(vec2 view) {
  vec3 point = projectOntoPlane(view, uWaterLevel);
  return point.x + point.z < 0.0;
}

// 1 where the weather shows: in the arch and over the land, but not on the backdrop around them.
float getWeatherMask(vec2 view) {
  if (uArch.y == 0.0) return 1.0;
  return smoothRamp(0.0, -1.0, isAboveArchFoot(view) ? getArchDistance(view) : getPlinthDistance(projectOntoPlane(view, 0.0).xz));
}

#endif
