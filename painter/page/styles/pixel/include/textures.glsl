// Textures that are drawn on the pixel grid and not on the models, so that their lines are one pixel wide.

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
  for (int neighbor = 0; neighbor < 9; neighbor++) {
    vec2 stone = floor(point) + vec2(neighbor % 3 - 1, neighbor / 3 - 1);
    vec2 offset = point - stone - 0.15 - 0.7 * fract(getCellNoise(stone) * vec2(1.0, 37.0));
    float stoneDistance = length(offset);
    rise = stoneDistance < distances.x ? offset.y : rise;
    distances = vec2(min(distances.x, stoneDistance), min(distances.y, max(distances.x, stoneDistance)));
  }
  float edgeDistance = (distances.y - distances.x) * stoneSize.y;
  return rise < 0.0 ? -step(edgeDistance, 1.5) : step(edgeDistance, 1.6) * step(0.28, rise);
}

// Bricks that follow a wall's 2:1 slope: -1 in the joints.
float getJointStep(Surface surface, vec2 cell) {
  float course = surface.position.y / 1.77;
  bool isJoint = fract(course) < 0.25 || mod(cell.x + 4.0 * floor(course), 8.0) == 0.0;
  return isJoint && getNoise(cell / 7.0) > 0.35 ? -1.0 : 0.0;
}

// Sparse tufts in the shape of a V: -1 on a blade.
float getTuftStep(vec2 cell) {
  vec2 tile = floor(cell / vec2(7.0, 5.0));
  float random = getCellNoise(tile);
  vec2 offset = cell - tile * vec2(7.0, 5.0) - floor(vec2(1.0, 0.0) + fract(random * vec2(13.0, 41.0)) * vec2(5.0, 4.0));
  return random > 0.55 && offset.y == abs(offset.x) && offset.y < 2.0 ? -1.0 : 0.0;
}

// How many shades a material's texture adds at a pixel.
float getTextureStep(Surface surface, vec2 cell) {
  if (surface.material == MATERIAL_PLINTH) return getCobbleStep(cell, surface.color.b < 0.35 ? vec2(7.0, 5.0) : vec2(13.0, 9.0));
  if (surface.material == MATERIAL_MASONRY && surface.normal.y < 0.3) return getJointStep(surface, cell);
  if (surface.material == MATERIAL_GRASS && surface.normal.y > 0.95) return getTuftStep(cell);
  if (surface.material == MATERIAL_SAND || surface.material == MATERIAL_PAVING) return step(0.95, getCellNoise(cell / vec2(2.0, 1.0)));
  if (surface.material == MATERIAL_TILE && surface.normal.y > 0.3 && surface.normal.y < 0.97) return mod(cell.x, 3.0) == 0.0 && mod(cell.y, 3.0) != 0.0 ? -1.0 : 0.0;
  return 0.0;
}
