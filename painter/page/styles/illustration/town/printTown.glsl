// Prints the town's inks, then its creases in a darker tone of each ink, then its silhouettes in the key ink.

#include "../../../shaders/include/edges.glsl"
#include "../include/shadeSurface.glsl"

// In view units.
const float SILHOUETTE_WIDTH = 0.19;
const float CREASE_WIDTH = 0.09;
const float MIN_SILHOUETTE_STEP = 1.1;

float getSilhouetteOpacity(Surface surface, Surface occluder) {
  if (occluder.kind == KIND_PROP || occluder.kind == KIND_SKY) return 0.0;
  if (occluder.kind == KIND_GROUND) return surface.material == MATERIAL_NONE ? 0.0 : 0.45;
  // Lines between the leaves of one crown would be noise.
  if (occluder.material == MATERIAL_FOLIAGE && surface.material == MATERIAL_FOLIAGE) return occluder.objectId == surface.objectId ? 0.0 : 0.6;
  if (occluder.objectId == surface.objectId) return occluder.material == MATERIAL_METAL ? 0.25 : 0.5;
  return 1.0;
}

bool hasCreases(Surface surface) {
  bool isBuilding = surface.kind == KIND_LANDMARK || surface.kind == KIND_HOUSE;
  bool isCladding = isGlass(surface) || surface.material == MATERIAL_GOLD || surface.material == MATERIAL_GLOSS || surface.material == MATERIAL_FABRIC;
  return isBuilding && (isWallOrRoof(surface) || isCladding || surface.material == MATERIAL_ROCK);
}

void main() {
  ivec2 texel = toTexel(vView);
  Surface surface = readSurface(texel);
  vec3 color = shadeSurface(surface, vView);
  color = mix(color, mix(color * color, uKeyInk, 0.45), hasCreases(surface) ? 0.6 * findCrease(texel, CREASE_WIDTH) : 0.0);

  Occluder edge = findOccluder(texel, SILHOUETTE_WIDTH);
  Surface occluder = readSurface(edge.texel);
  // Key ink around every bar of a lattice or leaf of a palm would blot it out.
  bool isOpenwork = occluder.material == MATERIAL_METAL || occluder.kind == KIND_PLANT;
  vec3 lineInk = applyAtmosphere(mix(uKeyInk, occluder.color * uLightInk, isOpenwork ? 0.35 : 0.08), occluder, vView);
  float lineOpacity = edge.depthStep > MIN_SILHOUETTE_STEP ? getSilhouetteOpacity(surface, occluder) : 0.0;
  fragmentColor = mix(surface.material == MATERIAL_NONE ? vec4(0.0) : printInk(vView, color, 1.0), vec4(lineInk, 1.0), lineOpacity);
}
