// The glass of a snow globe or bell jar, which is a capsule in the picture, and the room that it mirrors.

#ifndef GLASS
#define GLASS

const vec3 WINDOW_RADIANCE = vec3(7.0, 6.7, 6.4);
const vec3 STRIP_LIGHT_RADIANCE = vec3(3.0, 1.8, 0.9);
const vec3 WALL_RADIANCE = vec3(0.22, 0.17, 0.15);
// In radians from the direction towards the camera.
const float WINDOW_AZIMUTH = 1.8;
const float STRIP_LIGHT_AZIMUTH = -2.0;

// The view y of the capsule's lower and upper centers, and its radius in view units.
uniform vec3 uGlass;

// The offset from the capsule's axis, which has length 1 on its outline.
vec2 toGlassPoint(vec2 view) {
  return vec2(view.x, view.y - clamp(view.y, uGlass.x, uGlass.y)) / uGlass.z;
}

// A room with one large window on the side that the light comes from, and a warm strip light on the other.
vec3 getRoomRadiance(vec3 direction) {
  float azimuth = atan(direction.x, direction.z) * sign(uSunDirection.x);
  float windowOffset = abs(azimuth - WINDOW_AZIMUTH);
  float panes = smoothRamp(0.008, 0.02, windowOffset) * smoothRamp(0.005, 0.014, abs(direction.y - 0.5));
  float window = smoothRamp(0.33, 0.27, windowOffset) * smoothRamp(0.78, 0.74, direction.y) * smoothRamp(-0.6, 0.75, direction.y);
  float stripLight = smoothRamp(0.22, 0.08, abs(azimuth - STRIP_LIGHT_AZIMUTH)) * smoothRamp(0.8, 0.4, abs(direction.y));
  return WINDOW_RADIANCE * window * panes + STRIP_LIGHT_RADIANCE * stripLight + WALL_RADIANCE * (1.0 + direction.y);
}

#endif
