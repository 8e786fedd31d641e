// The cloudless sky in linear light. The backdrop, the haze and every reflection share it.

#ifndef SKY
#define SKY

// In view units.
const float GLOW_WIDTH = 83.0;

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
  vec3 root = mix(uSkyRoots[0], uSkyRoots[1], smoothRamp(-0.08, 0.3, altitude));
  root = mix(root, uSkyRoots[2], smoothRamp(0.1, 0.68, altitude));
  root = mix(root, uSkyRoots[3], smoothRamp(0.42, 1.12, altitude));
  return root * root;
}

vec3 getSunGlow(float viewX, float altitude) {
  vec2 offset = (vec2(viewX, altitude) - uSunGlowCenter) * vec2(1.0 / GLOW_WIDTH, 3.9);
  float falloff = 1.0 / (1.0 + 0.55 * dot(offset, offset));
  return uSunGlow * falloff * falloff * falloff;
}

vec3 getSkyColor(vec2 view) {
  float altitude = max(getAltitude(view), 0.0);
  float compressedAltitude = 1.2 * (1.0 - exp(-2.2 * altitude));
  return getSkyGradient(mix(altitude, compressedAltitude, uSkyCompression)) + getSunGlow(view.x, altitude);
}

#endif
