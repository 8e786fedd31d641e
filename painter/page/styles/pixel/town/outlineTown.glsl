// Removes stray pixels, lights the front edges of ledges, and outlines each solid object in a dark shade of its own colour.

#include "../include/palette.glsl"
#include "../include/sideView.glsl"
#include "chosenTexels.glsl"

// Below, left, right and above.
const vec2 NEIGHBORS[4] = vec2[](vec2(0.0, -1.0), vec2(-1.0, 0.0), vec2(1.0, 0.0), vec2(0.0, 1.0));
// In view units of depth.
const float MIN_OUTLINE_GAP = 1.3;
const float MIN_CREASE_GAP = 2.6;
const float OVERHANG_PER_PIXEL = 0.45;
const float MAX_OVERHANG = 30.0;
// In pixels.
const int OVERHANG_REACH = 3;

uniform sampler2D uSwatches;

bool areSameColor(Swatch first, Swatch second) {
  return first.ramp == second.ramp && first.shade == second.shade;
}

// A pixel that matches none of the eight around it takes the colour that its opposite neighbours share.
Swatch removeStray(Swatch swatch) {
  bool isStray = swatch.role == ROLE_PLAIN || swatch.role == ROLE_FOLIAGE;
  for (int index = 0; index < 9; index++) {
    if (index != 4 && areSameColor(swatch, readSwatch(uSwatches, vView + vec2(index % 3 - 1, index / 3 - 1) * uPixelSize))) isStray = false;
  }
  for (int index = 0; index < 2; index++) {
    Swatch neighbor = readSwatch(uSwatches, vView + NEIGHBORS[index] * uPixelSize);
    if (isStray && neighbor.role == swatch.role && areSameColor(neighbor, readSwatch(uSwatches, vView - NEIGHBORS[index] * uPixelSize))) return neighbor;
  }
  return swatch;
}

// In a side view, eaves, awnings and nearer houses shade the pixels just below and beside them.
bool isUnderOverhang(Surface surface) {
  vec2 toLight = vec2(sign(uSunDirection.x), 1.0) * uPixelSize;
  bool isShaded = false;
  for (int reach = 1; reach <= OVERHANG_REACH; reach++) {
    ivec2 texel = findChosenTexel(vView + toLight * float(reach));
    float wallDepth = surface.position.z - toLight.x * float(reach) * surface.normal.x / max(surface.normal.z, MIN_FRONT_FACING);
    float gap = readDepth(texel) - wallDepth;
    isShaded = isShaded || (gap > OVERHANG_PER_PIXEL * float(reach) && gap < MAX_OVERHANG && readKind(texel) != KIND_PROP);
  }
  return uIsSideView && isShaded && surface.normal.z > MIN_FRONT_FACING && !isGroundSheet(surface);
}

void main() {
  Surface surface = readSurface(findChosenTexel(vView));
  Swatch own = removeStray(readSwatch(uSwatches, vView));
  Swatch result = own;
  if (own.role == ROLE_PLAIN && isUnderOverhang(surface)) result.shade = max(1.0, own.shade - 1.0);
  for (int index = 0; index < 4; index++) {
    vec2 offset = NEIGHBORS[index] * uPixelSize;
    Surface neighbor = readSurface(findChosenTexel(vView + offset));
    Swatch neighborSwatch = readSwatch(uSwatches, vView + offset);
    float gap = toView(neighbor.position - surface.position).z;
    // An outline would triple the width of a line that is one pixel wide.
    bool isSolid = readDepth(findChosenTexel(vView + 2.0 * offset)) - projectPoint(surface.position).z > gap * 0.5;
    bool isSlight = neighbor.kind == KIND_PROP || (neighbor.kind == KIND_PLANT && neighbor.material == MATERIAL_WOOD);
    bool isOutlined = isSolid && !isSlight && neighborSwatch.role != ROLE_WATERFALL && (neighbor.kind != KIND_GROUND || own.role == ROLE_SKY);
    bool isOtherObject = neighbor.objectId != surface.objectId || own.role == ROLE_SKY;

    if (index == 0 && own.role == ROLE_PLAIN && surface.normal.y > 0.9 && neighbor.normal.y < 0.3 && abs(gap) < 0.9 && !isOtherObject) result.shade = own.shade + 1.0;
    if (isSolid && !isOtherObject && gap > MIN_CREASE_GAP && own.role == ROLE_PLAIN && neighborSwatch.role != ROLE_WATERFALL) result.shade = own.shade - 1.0;
    if (isOutlined && isOtherObject && gap > MIN_OUTLINE_GAP) {
      result = Swatch(neighborSwatch.ramp, clamp(neighborSwatch.shade - 2.0, 0.0, index == 0 ? 2.0 : 1.0), min(neighborSwatch.light, 1.0), ROLE_PLAIN);
    }
  }
  fragmentColor = packSwatch(result);
}
