// Sponges drifting bands of mist out of the painting, most of all from what is low and far.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/landscape.glsl"
#include "../include/pigment.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  Paper paper = readPaper(vView);
  vec2 point = (vView + uSeedOffset + vec2(0.0, paper.mottle * 9.0 + paper.roughness * 2.0)) * vec2(0.017, 0.095);
  float band = smoothRamp(0.36, 0.8, getFlowingNoise(point, vec2(uWindSign * (0.35 + 0.8 * uWind), 0.0), uPhase));
  float remoteness = smoothRamp(50.0 * uFog + 10.0, -40.0, readDepth(toTexel(vView)));
  float strength = surface.kind == KIND_LANDMARK ? 0.12 + 0.4 * uFog * smoothRamp(75.0, 15.0, vView.y) : mix(0.5 * uFog * smoothRamp(-25.0, 5.0, vView.y), 0.88, remoteness);
  float edgeFade = smoothRamp(1.0, 0.5, abs(vLocal.y)) * saturate(getPaintedDepth(readFlow(vView), paper) * 0.3);
  // Blue mist over a golden landmark would be grey, so lit mist is rose.
  float glow = getNightLevel() * getGlowLevel(surface);
  fragmentColor = mix(blendPigment(mix(uCloudPigment, uAirPigment, 0.3) * 0.8, 1.0), blendPigment(ROSE * 0.15, 0.5), glow) * band * strength * edgeFade * vColor.a;
}
