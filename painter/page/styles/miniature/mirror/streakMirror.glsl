// Draws reflections out into vertical streaks, as a rough surface does. Writes encoded radiance, premultiplied by whether any was found.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/hdr.glsl"
#include "mirrorSurface.glsl"

const int TAP_COUNT = 8;
// In view units, for the longest ray.
const float WATER_STREAK = 2.2;
const float PUDDLE_STREAK = 1.2;
const float PAVEMENT_STREAK = 9.0;

uniform sampler2D uSource;

void main() {
  Surface surface = readSurface(toTexel(vView));
  float rayFraction = texelFetch(uSource, ivec2(gl_FragCoord.xy), 0).a;
  float streetStreak = mix(PAVEMENT_STREAK, PUDDLE_STREAK, getPuddleCoverage(getMirrorPatches(surface)));
  float streak = isStreet(surface) ? streetStreak : WATER_STREAK * (1.0 + 3.0 * uRainfall + uWind);
  streak *= (0.15 + rayFraction) * min(0.3 + 0.2 * getViewScale(surface.position), 1.0);

  float jitter = getBayerThreshold(gl_FragCoord.xy);
  vec4 sum = vec4(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    float offset = (float(tap) + jitter) * (2.0 / float(TAP_COUNT)) - 1.0;
    vec4 texel = sampleLayer(uSource, toTownUv(vView + vec2(0.0, offset * (0.4 + 0.6 * abs(offset)) * streak)));
    sum += vec4(decodeRadiance(texel.rgb), sign(texel.a));
  }
  fragmentColor = vec4(encodeRadiance(sum.rgb / max(sum.a, 1.0)), sign(sum.a));
}
