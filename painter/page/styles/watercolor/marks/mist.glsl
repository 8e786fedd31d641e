// Sponges drifting bands of mist out of the painting, most of all from what is low and far.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/pigment.glsl"

void main() {
  Paper paper = readPaper(vView);
  vec2 point = (vView + uSeedOffset + vec2(0.0, paper.mottle * 9.0 + paper.roughness * 2.0)) * vec2(0.017, 0.095);
  float band = smoothRamp(0.36, 0.8, getFlowingNoise(point, vec2(uWindSign * (0.35 + 0.8 * uWind), 0.0), uPhase));
  float remoteness = smoothRamp(50.0 * uFog + 10.0, -40.0, readDepth(toTexel(vView)));
  float edgeFade = smoothRamp(1.0, 0.5, abs(vLocal.y)) * saturate(getPaintedDepth(readFlow(vView), paper) * 0.3);
  fragmentColor = layPigment(uCloudPigment * 0.62, 1.0) * band * mix(0.45 * uFog, 1.0, remoteness) * edgeFade * vColor.a;
}
