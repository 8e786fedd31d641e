// Overprints wet streets with what they mirror, drawn out into upright streaks.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/landscape.glsl"
#include "../include/print.glsl"

// In view units.
const float BAR_PITCH = 0.9;
const float STREAK_LENGTH = 1.4;

uniform sampler2D uReflection;

void main() {
  float markY = getGroundMarkY(vView);
  vec2 point = vView + vec2(0.14 * getGroundMarkScale(vView) * getWave(markY * 0.5 / BAR_PITCH), 0.0);
  vec4 reflection = 0.5 * (sampleLayer(uReflection, toTownUv(point)) + sampleLayer(uReflection, toTownUv(point + vec2(0.0, STREAK_LENGTH))));
  vec3 ink = reflection.rgb + mix(uSkyInks[2], uSkyInks[3], uDarkness) * (1.0 - reflection.a);
  // Lights mirror more strongly than walls do.
  float reflectance = mix(0.4, 0.85, smoothRamp(0.45, 0.8, getLuminance(ink)));
  // From above, a street mirrors only fragments of houses, which would be noise.
  if (!isPerspective()) reflectance *= 0.4;
  fragmentColor = vec4(ink, 1.0) * reflectance * uWetness * float(isStreet(readSurface(toTexel(vView))));
}
