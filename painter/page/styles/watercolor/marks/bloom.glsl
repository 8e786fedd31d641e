// A drop of clean water that spreads through the wet sky and pushes pigment into a frilled rim. `vParameters.x` is its age.

#include "../include/pigment.glsl"

void main() {
  Paper paper = readPaper(vView);
  float depth = (0.72 * sqrt(vParameters.x) - length(vLocal) + paper.mottle * 0.75 + paper.roughness * 0.3) * vSize.y * 0.5;
  float change = (getBloomFactor(depth) - 1.0) * smoothRamp(1.0, 0.85, length(vLocal));
  fragmentColor = blendPigment(uSkyPigments[4] * max(change, 0.0), max(-change, 0.0)) * vColor.a * getPaintedCoverage(vView);
}
