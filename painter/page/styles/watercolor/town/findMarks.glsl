// Finds where the painter treats the town specially: pencil lines (r), unpainted gaps (g), foliage (b) and what must stay crisp (a).

#include "../../../shaders/include/edges.glsl"
#include "../../../shaders/include/landscape.glsl"

// In view units.
const float LINE_WIDTH = 0.15;

void main() {
  ivec2 texel = toTexel(vView);
  Surface surface = readSurface(texel);
  Occluder edge = findOccluder(texel, LINE_WIDTH);
  Surface occluder = readSurface(edge.texel);
  float isEdge = step(0.9, edge.depthStep);
  bool isOutline = occluder.objectId != surface.objectId;
  bool isHorizon = occluder.kind == KIND_GROUND && surface.material == MATERIAL_NONE;
  float pressure = occluder.material == MATERIAL_METAL ? 0.5 : occluder.kind == KIND_LANDMARK ? 1.0 : occluder.kind == KIND_HOUSE || occluder.kind == KIND_BACKDROP ? 0.75 : 0.4;
  float silhouette = isHorizon || occluder.material == MATERIAL_FOLIAGE ? 0.0 : isEdge * pressure * (isOutline ? 1.0 : 0.6);
  float creasePressure = surface.material >= MATERIAL_METAL ? 0.0 : surface.kind == KIND_LANDMARK ? 0.6 : surface.kind == KIND_HOUSE ? 0.25 + 0.4 * uPro : 0.0;
  float line = max(silhouette, findCrease(texel, LINE_WIDTH * 0.6) * creasePressure);
  float visibility = 1.0 - smoothRamp(20.0, -70.0, getGroundDepth(occluder.position)) * (occluder.kind == KIND_LANDMARK ? 0.4 * uFog : 0.6 + 0.4 * uFog);
  fragmentColor = vec4(line * visibility, isEdge * float(isOutline && !isHorizon), surface.material == MATERIAL_FOLIAGE, surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP || surface.kind >= KIND_PROP);
}
