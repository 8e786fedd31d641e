// The cloudless sky in linear light. The backdrop, the haze and every reflection share it.

#ifndef SKY
#define SKY

// The altitudes between which each of the upper three colors takes over.
const vec3 BLEND_STARTS = vec3(-0.08, 0.1, 0.36);
const vec3 BLEND_ENDS = vec3(0.32, 0.68, 0.94);
const float ZENITH_DARKENING = 0.3;
// In view units across, and in altitude.
const vec2 GLOW_RADII = vec2(83.0, 0.26);

// The square roots of four colors, from the horizon up. Mixing roots keeps the blend of two hues from turning gray.
uniform vec3 uSkyRoots[4];
// The view y of the horizon, and the height above it at which the sky has its last color.
uniform vec2 uSkySpan;
// 1 where the strip of sky is so narrow that it must darken early, behind the app's text.
uniform float uSkyCompression;
uniform vec3 uSunGlow;
// The view x and the altitude of the glow's center.
uniform vec2 uSunGlowCenter;

// 0 on the horizon and about 1 at the top of the sky.
float getAltitude(vec2 view) {
  return (view.y - uSkySpan.x) / uSkySpan.y;
}

vec3 getSkyGradient(float altitude) {
  vec3 root = uSkyRoots[0];
  for (int index = 0; index < 3; index++) root = mix(root, uSkyRoots[index + 1], smoothRamp(BLEND_STARTS[index], BLEND_ENDS[index], altitude));
  return root * root * (1.0 - ZENITH_DARKENING * smoothRamp(0.8, 1.6, altitude));
}

vec3 getSunGlow(float viewX, float altitude) {
  vec2 offset = (vec2(viewX, altitude) - uSunGlowCenter) / GLOW_RADII;
  float falloff = 1.0 / (1.0 + 0.55 * dot(offset, offset));
  return uSunGlow * falloff * falloff * falloff;
}

vec3 getSkyColor(vec2 view) {
  float altitude = max(getAltitude(view), 0.0);
  float compressedAltitude = 0.72 * (1.0 - exp(-3.2 * altitude)) + 0.55 * altitude;
  return getSkyGradient(mix(altitude, compressedAltitude, uSkyCompression)) + getSunGlow(view.x, altitude);
}

#endif
