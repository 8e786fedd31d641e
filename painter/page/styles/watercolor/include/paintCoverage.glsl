// Where the town is painted. The ground and the outskirts end at the edge of the vignette, while the town's own objects are whole.

float getPaintCoverage(Surface surface, vec2 view) {
  float paintedDepth = getPaintedDepth(readFlow(view), readPaper(view));
  float outskirtsDistance = getOutskirtsDistance(surface.position);
  bool isTerrain = surface.kind == KIND_GROUND || surface.kind == KIND_BACKDROP;
  bool isWhole = surface.kind == KIND_LANDMARK || surface.kind == KIND_SKY || (!isTerrain && outskirtsDistance < 2.0);
  return surface.material == MATERIAL_NONE ? 0.0 : isWhole ? 1.0 : smoothRamp(1.5, 1.8, paintedDepth);
}
