// Lifts the sky around the sun, and drops the sun's pigment into the wet paper. `vParameters.x` is its radius.

#include "../include/pigment.glsl"

void main() {
  Paper paper = readPaper(vView);
  vec2 point = vLocal * vSize * 0.5;
  float depth = vParameters.x - length(point) + paper.roughness * 1.1;
  float halo = smoothRamp(0.92, 0.15, length(vLocal) + paper.mottle * 0.28) * smoothRamp(1.0, 0.9, length(vLocal));
  float disc = getWashStrength(depth, 0.25 + 4.0 * uFog + 2.5 * smoothRamp(0.0, -vParameters.x, point.y));
  vec3 glow = mix(ROSE * 0.12, GAMBOGE * 0.36 + uSunPigment * 0.2, smoothRamp(0.6, 1.0, halo)) * halo * (1.0 - 0.55 * uFog);
  fragmentColor = blendPigment(mix(glow, uSunPigment * (0.3 + 0.5 * paper.mottle), min(disc, 1.0)), max(halo, min(disc, 1.0))) * vColor.a * getPaintedCoverage(vView);
}
