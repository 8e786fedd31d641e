// Lays the town's flat washes. They are diluted towards the edge of the painting.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/paintSurface.glsl"
#include "../include/paintCoverage.glsl"

// In view units, towards a light on the right.
const vec2 LEDGE_OFFSET = vec2(0.45, 0.8);
// In scene units: how far a ledge, a column or a frame stands out from its wall.
const vec2 LEDGE_RELIEFS = vec2(0.14, 5.0);

// 1 in the crisp shadow beside a landmark's relief, which models it in any light.
float getLedgeOcclusion(Surface surface) {
  ivec2 texel = toTexel(vView + LEDGE_OFFSET * vec2(sign(toView(uSunDirection).x), 1.0));
  float relief = dot(unprojectPoint(readViewPosition(texel)) - surface.position, surface.normal);
  bool isMasonry = surface.kind == KIND_LANDMARK && isWallOrRoof(surface);
  return float(isMasonry && relief > LEDGE_RELIEFS.x && relief < LEDGE_RELIEFS.y) * 0.8;
}

void main() {
  Surface surface = readSurface(toTexel(vView));
  Paper paper = readPaper(vView);
  vec3 density = paintSurface(surface, vView, getLedgeOcclusion(surface));
  float daylight = 1.0 - getNightLevel();
  if (surface.kind == KIND_GROUND && surface.normal.y > 0.9 && !isWater(surface)) {
    // Level brush strokes overlap here and skip the paper there.
    float stroke = getNoise(vView * vec2(0.07, 0.62) + uSeedOffset) + paper.roughness * 0.4 + paper.tooth * 0.14;
    density *= 1.0 + 0.3 * getWashStrength((stroke - 0.62) * 12.0, 0.3) - (0.15 + 0.45 * daylight) * smoothRamp(0.2, 0.17, stroke);
  }
  float dilution = surface.kind == KIND_LANDMARK ? 0.0 : getEdgeDilution(vView);
  // Land runs wet into the horizon, while water keeps its level edge.
  float horizonFade = isCountryside(surface) || isStreet(surface) ? smoothRamp(-67.0, -54.0, getGroundDepth(surface.position)) : 1.0;
  fragmentColor = blendPigment(density * (1.0 - dilution), 1.0) * getPaintCoverage(surface, vView) * horizonFade;
}
