// Removes stray pixels, shades walls under their eaves, lights the edges that face the sun, and outlines each solid object in a dark shade of its own color.

#include "../include/grid.glsl"
#include "../include/palette.glsl"
#include "chosenTexels.glsl"

// Below, left, right and above.
const vec2 NEIGHBORS[4] = vec2[](vec2(0.0, -1.0), vec2(-1.0, 0.0), vec2(1.0, 0.0), vec2(0.0, 1.0));
// In pixels of depth.
const float MIN_OUTLINE_GAP = 3.4;
const float MIN_CREASE_GAP = 6.8;
const float MIN_RIM_GAP = 30.0;
const float MAX_OVERHANG = 24.0;
// In pixels, for a sun on the right.
const vec2 OVERHANG_TAPS[5] = vec2[](vec2(0.0, 1.0), vec2(0.0, 2.0), vec2(0.0, 3.0), vec2(1.0, 0.0), vec2(2.0, 1.0));
// An object has no outline where a pixel covers more scene units.
const float MAX_OUTLINED_SPAN = 0.62;

uniform sampler2D uSwatches;

bool areSameColor(Swatch first, Swatch second) {
  return first.ramp == second.ramp && abs(first.shade - second.shade) < 0.6;
}

// A pixel that differs from four equal neighbors takes their color.
Swatch removeStray(Swatch swatch) {
  Swatch below = readSwatch(uSwatches, vView + NEIGHBORS[0] * uPixelSize);
  Swatch left = readSwatch(uSwatches, vView + NEIGHBORS[1] * uPixelSize);
  Swatch right = readSwatch(uSwatches, vView + NEIGHBORS[2] * uPixelSize);
  Swatch above = readSwatch(uSwatches, vView + NEIGHBORS[3] * uPixelSize);
  bool isSurrounded = areSameColor(below, above) && areSameColor(left, right) && areSameColor(below, left) && below.role == swatch.role;
  // A cable is a diagonal line of such pixels.
  bool isStray = isSurrounded && !areSameColor(swatch, below) && readKind(toTexel(vView)) != KIND_LANDMARK;
  if (isStray && (swatch.role == ROLE_PLAIN || swatch.role == ROLE_FOLIAGE)) return below;
  return swatch;
}

// Eaves, cornices, awnings and vehicles shade the pixels just below them, and buttresses those beside them.
bool isUnderOverhang(Surface surface) {
  bool isShaded = false;
  for (int index = 0; index < OVERHANG_TAPS.length(); index++) {
    vec2 tap = OVERHANG_TAPS[index] * vec2(sign(toView(uSunDirection).x), 1.0);
    vec3 offset = (unprojectPoint(readViewPosition(toTexel(vView + tap * uPixelSize))) - surface.position) / getCellSpan(surface.position);
    bool isConsidered = tap.x == 0.0 || surface.kind == KIND_LANDMARK;
    isShaded = isShaded || (isConsidered && dot(offset, surface.normal) > 0.55 * length(tap) && length(offset) < MAX_OVERHANG);
  }
  return isShaded;
}

void main() {
  Surface surface = readSurface(findChosenTexel(vView));
  Swatch own = removeStray(readSwatch(uSwatches, vView));
  Swatch result = own;
  if ((own.role == ROLE_PLAIN || own.role == ROLE_STREET) && isUnderOverhang(surface)) result = Swatch(own.ramp, max(1.0, own.shade - 0.75), own.sun * 0.5, own.glow * 0.75, own.role);
  for (int index = 0; index < 4; index++) {
    vec2 offset = NEIGHBORS[index] * uPixelSize;
    Surface neighbor = readSurface(findChosenTexel(vView + offset));
    Swatch neighborSwatch = readSwatch(uSwatches, vView + offset);
    float span = min(getCellSpan(neighbor.position), getCellSpan(surface.position));
    float gap = toView(neighbor.position - surface.position).z / span;
    // An outline would triple the width of a line that is one pixel wide.
    float ownDepth = readDepth(findChosenTexel(vView));
    bool isSolid = readDepth(toTexel(vView + 2.0 * offset)) - ownDepth > (readDepth(findChosenTexel(vView + offset)) - ownDepth) * 0.5;
    bool isSlight = (neighbor.kind == KIND_PROP && span > 0.12) || (neighbor.kind == KIND_PLANT && neighbor.material == MATERIAL_WOOD) || neighborSwatch.role == ROLE_EMITTER;
    bool isDistant = span > MAX_OUTLINED_SPAN && neighbor.kind != KIND_LANDMARK;
    bool isOutlined = isSolid && !isSlight && !isDistant && neighborSwatch.role != ROLE_WATERFALL && (neighbor.kind != KIND_GROUND || own.role == ROLE_SKY);
    bool isOtherObject = neighbor.objectId != surface.objectId || own.role == ROLE_SKY;
    bool isOffPlane = dot(neighbor.position - surface.position, surface.normal) > span;
    bool isLedge = index == 0 && surface.normal.y > 0.9 && neighbor.normal.y < 0.3 && abs(gap) < 2.4 && !isOtherObject;
    bool isRim = gap < -MIN_RIM_GAP && isOtherObject && surface.kind != KIND_GROUND && (index == 3 || NEIGHBORS[index].x * toView(uSunDirection).x > 0.0);

    if (own.role == ROLE_PLAIN && isLedge) result.shade = own.shade + 1.0;
    if ((own.role == ROLE_PLAIN || own.role == ROLE_FOLIAGE) && isRim) result = Swatch(own.ramp, own.shade + 0.75, 1.0, own.glow, own.role);
    if (isSolid && !isOtherObject && isOffPlane && gap > MIN_CREASE_GAP && own.role == ROLE_PLAIN && neighborSwatch.role != ROLE_WATERFALL) result.shade = own.shade - 1.0;
    if (isOutlined && isOtherObject && gap > MIN_OUTLINE_GAP && (isOffPlane || own.role == ROLE_SKY)) {
      result = Swatch(neighborSwatch.ramp, clamp(neighborSwatch.shade - 2.0, 0.5, index == 0 ? 2.5 : 1.75), 0.25, neighborSwatch.glow * 0.5, ROLE_PLAIN);
    }
  }
  fragmentColor = packSwatch(result);
}
