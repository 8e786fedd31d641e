// Where the town is painted. The ground and the outskirts end at the edge of the vignette, while the town's own objects are whole.

float getPaintCoverage(Surface surface, vec2 view) {
  if (surface.material == MATERIAL_NONE) return 0.0;
  bool isTerrain = surface.kind == KIND_GROUND || surface.kind == KIND_BACKDROP;
  bool isInTown = !isTerrain && getOutskirtsDistance(surface.position) < 2.0;
  bool isWhole = surface.kind == KIND_LANDMARK || surface.kind == KIND_SKY || isInTown;
  return isWhole ? 1.0 : getGroundCoverage(view);
}
