// A side view is a picture in rows, whose ground and water are upright sheets.
#ifndef SIDE_VIEW
#define SIDE_VIEW

// Noise on a sheet is this much wider than high, as if the sheet lay flat.
const float SHEET_FORESHORTENING = 3.0;

// A wall whose normal has at least this z is a front.
const float MIN_FRONT_FACING = 0.8;

uniform bool uIsSideView;

bool isLevelMaterial(int material) {
  bool isLand = material == MATERIAL_GRASS || material == MATERIAL_SAND || material == MATERIAL_ROAD || material == MATERIAL_PAVING;
  return isLand || material == MATERIAL_WATER || material == MATERIAL_ICE;
}

bool isGroundSheet(Surface surface) {
  return uIsSideView && surface.kind == KIND_GROUND && isLevelMaterial(surface.material);
}

// Returns a sheet of ground as the level surface that it stands for, so that light, snow and rain treat it as one.
Surface levelGround(Surface surface) {
  if (!isGroundSheet(surface)) return surface;
  surface.normal = vec3(0.0, 1.0, 0.0);
  surface.position = vec3(surface.position.x / SHEET_FORESHORTENING, 0.0, surface.position.y);
  return surface;
}

#endif
