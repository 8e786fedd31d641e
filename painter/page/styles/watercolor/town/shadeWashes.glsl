// Lays the town's flat washes. They are diluted towards the edge of the painting.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/paintSurface.glsl"
#include "../include/paintCoverage.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  Paper paper = readPaper(vView);
  vec3 density = paintSurface(surface, vView);
  float daylight = 1.0 - getNightLevel();
  if (surface.kind == KIND_GROUND && surface.normal.y > 0.9 && !(isWater(surface) && isPerspective())) {
    // Level brush strokes overlap here and skip the paper there.
    float stroke = getNoise(vView * vec2(0.07, 0.62) + uSeedOffset) + paper.roughness * 0.4 + paper.tooth * 0.14;
    density *= 1.0 + 0.4 * getWashStrength((stroke - 0.62) * 12.0, 0.3) - (0.3 + 0.55 * daylight) * smoothRamp(0.2, 0.17, stroke);
  }
  // In perspective the edge of the painting holds the nearest things, which need their strength.
  float maxDilution = isPerspective() ? 0.15 : saturate(0.5 + getOutskirtsDistance(surface.position) * 0.1);
  float dilution = maxDilution * smoothRamp(22.0, 0.0, readFlow(vView).paintedDepth);
  // Land runs wet into the horizon, while water keeps its level edge.
  float horizonFade = isCountryside(surface) || isStreet(surface) ? smoothRamp(-67.0, -54.0, getGroundDepth(surface.position)) : 1.0;
  fragmentColor = blendPigment(density * (1.0 - 0.45 * dilution), 1.0) * getPaintCoverage(surface, vView) * horizonFade;
}
