// Reserves the moon in its phase, inside a lifted halo. `vParameters.x` is its radius.

#include "../../../shaders/include/moonPhase.glsl"
#include "../include/pigment.glsl"

void main() {
  Paper paper = readPaper(vView);
  vec2 point = vLocal * vSize * 0.5;
  float edgeWidth = 0.2 + 1.2 * uFog;
  float lit = smoothRamp(edgeWidth, -edgeWidth, getMoonlitDistance(point, vParameters.x) + paper.roughness * 0.5);
  float face = smoothRamp(edgeWidth, -edgeWidth, length(point) - vParameters.x + paper.roughness * 0.5);
  float halo = smoothRamp(0.9, 0.0, length(vLocal) + paper.mottle * 0.2) * (0.45 - 0.17 * cos(uMoonPhase * TAU));
  float seas = getWashStrength((getNoise(point * 0.3 + 21.0) - 0.55) * 8.0 + paper.roughness * 3.0, 0.6);
  fragmentColor = blendPigment((uSunPigment + (VIOLET * 0.08 + GAMBOGE * 0.12) * seas) * lit, max(lit, halo * (1.0 - 0.45 * face))) * vColor.a;
}
