// Where the town is painted. The ground ends at the edge of the vignette, the town's own objects a little beyond it, and nothing reaches the name.

// In view units.
const float TOWN_OVERHANG = 4.0;
const float SUBJECT_OVERHANG = 10.0;
const float NAME_TOP = -33.0;

float getPaintCoverage(Surface surface, vec2 view) {
  if (surface.material == MATERIAL_NONE) return 0.0;
  Paper paper = readPaper(view);
  bool isTerrain = surface.kind == KIND_GROUND || surface.kind == KIND_BACKDROP;
  bool isInTown = !isTerrain && getOutskirtsDistance(surface.position) < 2.0;
  bool isFeatured = surface.kind == KIND_LANDMARK || surface.kind == KIND_SKY;
  float overhang = isFeatured ? SUBJECT_OVERHANG : TOWN_OVERHANG * float(isInTown);
  float depth = getPaintedDepth(readFlow(view), paper) + overhang;
  return smoothRamp(0.0, 0.3, depth) * smoothRamp(NAME_TOP, NAME_TOP + 1.0, view.y + paper.roughness * 4.0 - 1.0);
}
