// Paints one cumulus: reserved paper with a dry, lobed top, a wash of shade, and a base that is lost in the sky.

#include "../include/pigment.glsl"

const int LOBE_COUNT = 6;
// A heaped cloud, a usual one and a long, flat one.
const float FLATTENINGS[3] = float[](0.82, 1.0, 2.1);

// The middle of its base (xy), its width (z) and a random number (w).
uniform vec4 uCloud;

// The distance inside the lobes, in fractions of the cloud's width.
float getLobeDepth(vec2 point) {
  float depth = -1.0;
  for (int lobe = 0; lobe < LOBE_COUNT; lobe++) {
    float across = float(lobe) / float(LOBE_COUNT - 1) - 0.5;
    float radius = (0.2 - 0.52 * across * across) * (0.6 + 0.6 * fract((uCloud.w + float(lobe)) * 0.618));
    depth = max(depth, radius - length((point - vec2(across * 0.88, radius * 0.7)) * vec2(0.82, 1.0)));
  }
  return depth;
}

void main() {
  Paper paper = readPaper(vView);
  vec2 point = (vView - uCloud.xy) / uCloud.z;
  point.y *= FLATTENINGS[int(uCloud.w) % 3];
  point.x -= point.y * uWind * uWindSign * 0.5;
  float roughness = paper.roughness * 3.6 + paper.mottle * 4.0 + paper.tooth * 0.7;
  float depth = getLobeDepth(point) * uCloud.z + roughness + 1.0;
  float lowness = smoothRamp(0.14, -0.02, point.y + paper.mottle * 0.25);
  float reserve = smoothRamp(-2.0 * lowness, 0.25 + 4.0 * lowness, depth);

  vec2 toSun = vec2(0.06 * sign(toView(uSunDirection).x), 0.15);
  float shadeDepth = getLobeDepth(point + toSun) * uCloud.z - paper.roughness * 4.5 + paper.mottle * 7.0;
  float shade = getWashStrength(shadeDepth, mix(0.3, 7.0, max(smoothRamp(-0.12, 0.04, paper.mottle), uDarkness))) * (0.4 + 0.3 * lowness);
  vec3 shadePigment = mix(uCloudShadePigment + COBALT * 0.12, uCloudShadePigment + ROSE * 0.2, smoothRamp(-0.3, 0.4, point.x));
  vec3 density = mix(uCloudPigment * 0.85, shadePigment, shade) + GAMBOGE * 0.07 * saturate(depth * 0.2) * (1.0 - shade);
  // The sky's pigment gathers against the dry edge.
  vec3 rim = uSkyPigments[4] * 0.2 * smoothRamp(-1.2, 0.0, depth) * (1.0 - lowness) * (1.0 - reserve);
  fragmentColor = blendPigment(density * reserve + rim, reserve * (1.0 - 0.3 * uDarkness));
}
