// Textures that are drawn on the pixel grid and not on the models, so that their lines are one pixel wide.

#include "grid.glsl"

// In scene units.
const vec2 FLAGSTONE_SIZE = vec2(0.9, 1.0);
const vec2 ROOF_SLAB_SIZE = vec2(3.6, 2.4);
// A surface has no fine texture where a pixel covers more scene units.
const float MAX_TEXTURED_SPAN = 0.45;
const float MIN_COURSE_ROWS = 2.4;

// Overlapping scales, from -0.3 to 0.3, which break a crown's shading into clusters of leaves.
float getLeafPattern(vec2 cell) {
  vec2 inCluster = mod(vec2(cell.x + 2.0 * floor(cell.y / 3.0), cell.y), vec2(4.0, 3.0));
  return 0.2 * (inCluster.y - abs(inCluster.x - 1.5));
}

// Cobbles: 1 on a stone's upper edge, -1 in the cracks between stones, and otherwise 0.
float getCobbleStep(vec2 cell, vec2 stoneSize) {
  vec2 point = cell / stoneSize;
  vec2 distances = vec2(9.0);
  float rise = 0.0;
  for (int neighbor = 0; neighbor < 4; neighbor++) {
    vec2 stone = floor(point - 0.5) + vec2(neighbor % 2, neighbor / 2);
    vec2 offset = point - stone - 0.2 - 0.6 * fract(getCellNoise(stone) * vec2(1.0, 37.0));
    float stoneDistance = length(offset);
    rise = stoneDistance < distances.x ? offset.y : rise;
    distances = vec2(min(distances.x, stoneDistance), min(distances.y, max(distances.x, stoneDistance)));
  }
  float edgeDistance = (distances.y - distances.x) * stoneSize.y;
  return rise < 0.0 ? -step(edgeDistance, 1.5) : step(edgeDistance, 1.6) * step(0.28, rise);
}

// The block of a running bond that contains `point`, which is in blocks.
vec2 getBondCell(vec2 point) {
  return floor(vec2(point.x + 0.5 * floor(point.y), point.y));
}

// The level distance along a wall or roof, in scene units.
float getWallCoordinate(Surface surface) {
  return dot(surface.position.xz, normalize(vec2(surface.normal.z, -surface.normal.x) + 1e-4));
}

// Courses of brick, stone or tile. Each is two to four pixels high at any distance.
float getCourseStep(Surface surface, float jointStep) {
  float span = getCellSpan(surface.position);
  float courseHeight = exp2(ceil(log2(span * MIN_COURSE_ROWS)));
  vec2 point = vec2(getWallCoordinate(surface) * 0.5, surface.position.y) / courseHeight;
  float random = getCellNoise(getBondCell(point));
  bool isJoint = fract(point.y) * courseHeight < span && random > 0.25;
  // A wall without joints shows its blocks only in patches.
  bool isBare = jointStep == 0.0 && getNoise(point * vec2(0.3, 0.2)) < 0.62;
  return isBare ? 0.0 : (isJoint ? jointStep : 0.0) + 0.25 * (step(0.85, random) - step(random, 0.2));
}

// Flagstones on the ground plan, whose joints end where the stones become too small for them.
float getFlagstoneStep(Surface surface, vec2 view, vec2 stoneSize) {
  vec2 point = surface.position.xz / stoneSize;
  vec2 center = projectOntoPlane(view, surface.position.y).xz;
  vec2 rightStep = toScene(vec3(getCellSpan(surface.position), 0.0, 0.0)).xz;
  vec2 downStep = projectOntoPlane(view - vec2(0.0, getCellSize()), surface.position.y).xz - center;
  vec2 stone = getBondCell(point);
  bool isJoint = stone != getBondCell(point + rightStep / stoneSize) || stone.y != floor(point.y + downStep.y / stoneSize.y);
  float rowCount = stoneSize.y / length(downStep);
  float random = getCellNoise(stone);
  float toneStep = 0.25 * (step(0.72, random) - step(random, 0.3));
  return isJoint && rowCount > 1.6 + 1.6 * random ? -0.75 : toneStep;
}

// Sparse tufts in the shape of a V: -1 on a blade.
float getTuftStep(vec2 cell) {
  vec2 tile = floor(cell / vec2(7.0, 5.0));
  float random = getCellNoise(tile);
  vec2 offset = cell - tile * vec2(7.0, 5.0) - floor(vec2(1.0, 0.0) + fract(random * vec2(13.0, 41.0)) * vec2(5.0, 4.0));
  return random > 0.55 && offset.y == abs(offset.x) && offset.y < 2.0 ? -1.0 : 0.0;
}

// Lighter and darker patches on the ground, from -1 to 1, whose edges are broken into upright blades or level strokes.
float getPatchStep(Surface surface, vec2 cell, vec2 strokeSize) {
  float patches = 0.6 * getNoise(surface.position.xz * 0.09) + 0.4 * getNoise(surface.position.xz * 0.33);
  float stroke = getCellNoise((cell + cell.yx * step(2.0, strokeSize) * 1.7) / strokeSize);
  return clamp(round((patches - 0.5) * 5.0 + (stroke - 0.5) * 0.7), -1.0, 1.0);
}

// How many shades a material's texture adds at a pixel.
float getTextureStep(Surface surface, vec2 view) {
  vec2 cell = getCell(view);
  int material = surface.material;
  bool isLevel = surface.normal.y > 0.9;
  bool isWall = abs(surface.normal.y) < 0.3;
  bool isNear = getCellSpan(surface.position) < MAX_TEXTURED_SPAN;
  bool isRoof = (material == MATERIAL_TILE || material == MATERIAL_ROOF) && surface.normal.y > 0.3 && surface.normal.y < 0.97;
  float jointStep = material == MATERIAL_MASONRY || isRoof ? -0.75 : material == MATERIAL_BRICK ? -0.5 : material == MATERIAL_STONE ? -0.25 : 0.0;
  bool isCoursed = material == MATERIAL_MASONRY || material == MATERIAL_BRICK || material == MATERIAL_STONE;
  bool hasCourses = isRoof || (isWall && (isCoursed || material == MATERIAL_PLASTER || material == MATERIAL_CONCRETE || material == MATERIAL_METAL));
  float patchStep = getPatchStep(surface, cell, material == MATERIAL_GRASS ? vec2(1.0, 3.0) : vec2(4.0, 1.0));
  float cobbleStep = getCobbleStep(cell, surface.color.b < 0.35 ? vec2(7.0, 5.0) : vec2(13.0, 9.0));

  if (material == MATERIAL_PLINTH) return cobbleStep;
  if (material == MATERIAL_GRASS) return 0.5 * patchStep + (isLevel && isNear ? 0.75 * getTuftStep(cell) : 0.0);
  if (material == MATERIAL_ROCK) return (isNear ? 0.75 * cobbleStep * step(0.0, patchStep) : 0.0) + 0.25 * patchStep;
  if (material == MATERIAL_SAND || material == MATERIAL_ROAD) return 0.25 * patchStep;
  bool isFlatRoof = surface.kind == KIND_LANDMARK && surface.normal.y >= 0.97 && material != MATERIAL_FOLIAGE;
  float flagstoneStep = getFlagstoneStep(surface, view, isFlatRoof ? ROOF_SLAB_SIZE : FLAGSTONE_SIZE);
  if (isFlatRoof) return 0.67 * flagstoneStep;
  if (material == MATERIAL_PAVING && isLevel && isNear) return flagstoneStep;
  return hasCourses && isNear ? getCourseStep(surface, jointStep) : 0.0;
}
