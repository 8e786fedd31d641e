// The phase of the moon, for every style.

// The direction of the sun as seen from the moon, in view space.
vec3 getLunarSunDirection() {
  return vec3(sin(uMoonPhase * TAU), 0.0, -cos(uMoonPhase * TAU));
}

// The sunlit part of the moon in its present phase.
float getMoonlitDistance(vec2 point, float radius) {
  float halfChord = sqrt(max(radius * radius - point.y * point.y, 0.0));
  float litSide = uMoonPhase < 0.5 ? 1.0 : -1.0;
  return max(length(point) - radius, -halfChord * getLunarSunDirection().z - point.x * litSide);
}
