// Finds the town's marks: pencil lines (r), unpainted gaps (g), foliage (b) and sharpness (a).
#include "../../../shaders/include/edges.glsl"
#include "../../../shaders/include/landscape.glsl"

// In view units.
const float LINE_WIDTH = 0.15;
const float MIN_DEPTH_STEP = 0.9;
// In scene units. Near the camera, outlining every sill and frame would bury the washes in pencil.
const float MIN_RELIEF = 0.5;

float getSilhouettePressure(Surface occluder) {
  if (occluder.material == MATERIAL_FOLIAGE) return 0.0;
  if (occluder.material == MATERIAL_METAL) return 0.5;
  if (occluder.kind == KIND_LANDMARK) return 1.0;
  return occluder.kind == KIND_HOUSE || occluder.kind == KIND_BACKDROP ? 0.75 : 0.55;
}

float getCreasePressure(Surface surface) {
  if (!isWallOrRoof(surface)) return 0.0;
  if (surface.kind == KIND_LANDMARK) return 0.6;
  return surface.kind == KIND_HOUSE ? 0.25 + 0.2 * uFineLines : 0.0;
}

float getLineVisibility(Surface occluder) {
  float depthFraction = smoothRamp(20.0, -70.0, getGroundDepth(occluder.position));
  bool isMonument = occluder.kind == KIND_LANDMARK || (occluder.kind == KIND_BACKDROP && isWallOrRoof(occluder));
  float distanceLoss = isPerspective() ? 1.45 : 0.6;
  return saturate(1.0 - depthFraction * (isMonument ? 0.2 * uFog : distanceLoss + 0.6 * uFog));
}

void main() {
  ivec2 texel = toTexel(vView);
  Surface surface = readSurface(texel);
  Occluder edge = findOccluder(texel, LINE_WIDTH);
  Surface occluder = readSurface(edge.texel);

  bool isHorizon = occluder.kind == KIND_GROUND && surface.material == MATERIAL_NONE;
  float minDepthStep = max(MIN_DEPTH_STEP, MIN_RELIEF * getDepthScale(readDepth(edge.texel)));
  bool isEdge = edge.depthStep > minDepthStep && !isHorizon;
  bool isOutline = isEdge && occluder.objectId != surface.objectId;
  float silhouette = float(isEdge) * getSilhouettePressure(occluder) * (isOutline ? 1.0 : 0.6);
  float crease = findCrease(texel, LINE_WIDTH * 0.6) * getCreasePressure(surface);
  bool isCrisp = surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP || surface.kind == KIND_PROP || surface.kind == KIND_SKY;
  // It is 1 on what must stay crisp, and falls from 0.5 to 0 with distance on the rest.
  float sharpness = isCrisp ? 1.0 : 0.5 * smoothRamp(-45.0, isPerspective() ? 8.0 : -10.0, getGroundDepth(surface.position));
  float visibility = getLineVisibility(occluder);
  float gap = float(isOutline && occluder.kind != KIND_PROP && occluder.kind != KIND_SKY) * visibility;
  fragmentColor = vec4(max(silhouette, crease) * visibility, gap, surface.material == MATERIAL_FOLIAGE, sharpness);
}
