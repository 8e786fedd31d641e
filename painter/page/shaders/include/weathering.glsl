// Where snow, frost, ice, puddles and lights are. Every style agrees on this, and draws it in its own way.
// `patchNoise` is `getPatchNoise(surface)`, which a shader computes once.

#ifndef WEATHERING
#define WEATHERING

#include "ground.glsl"

float getPatchNoise(Surface surface) {
  return getNoise(surface.position.xz * 0.45 + surface.position.y * 0.3);
}

bool isGlass(Surface surface) {
  return surface.material == MATERIAL_WINDOW || surface.material == MATERIAL_CURTAIN_WALL;
}

bool isWater(Surface surface) {
  return surface.material == MATERIAL_WATER || surface.material == MATERIAL_POOL;
}

bool isStreet(Surface surface) {
  return (surface.material == MATERIAL_ROAD || surface.material == MATERIAL_PAVING) && surface.normal.y > 0.9;
}

bool isLitWindow(Surface surface) {
  return isGlass(surface) && surface.emission > 1.0 - 0.9 * uLampLevel;
}

bool canHoldSnow(Surface surface) {
  bool isEmitter = surface.material == MATERIAL_LAMP || surface.material == MATERIAL_NEON;
  bool isAirborne = surface.material == MATERIAL_CLOUD || surface.kind == KIND_SKY;
  return !isWater(surface) && !isEmitter && !isAirborne && surface.material != MATERIAL_PLINTH;
}

// How far a surface faces up. Tiles hold snow and frost even on a steep roof.
float getSkyFacing(Surface surface) {
  bool isRoof = surface.material == MATERIAL_ROOF || surface.material == MATERIAL_TILE;
  return surface.normal.y * (isRoof ? 1.5 : 1.0);
}

// Snow settles on what faces up. Sleet leaves it in patches, and roads and skating ice are swept.
float getSnowCoverage(Surface surface, float patchNoise) {
  float slopeCoverage = smoothRamp(0.36, 0.5, getSkyFacing(surface) + (patchNoise - 0.5) * 0.3);
  float patchCoverage = smoothRamp(0.0, 0.2, uSnowCover * 1.2 - patchNoise);
  float clearing = surface.material == MATERIAL_ROAD || surface.material == MATERIAL_ICE ? 0.08 + 0.3 * patchNoise : 1.0;
  // People and vehicles get only a dusting, which keeps their colour.
  float depth = surface.kind == KIND_PROP && surface.material != MATERIAL_FOLIAGE ? 0.35 : 1.0;
  return canHoldSnow(surface) ? slopeCoverage * patchCoverage * clearing * depth : 0.0;
}

float getFrostCoverage(Surface surface, float patchNoise) {
  float exposure = surface.kind == KIND_PLANT ? smoothRamp(-0.6, 0.8, surface.normal.y) : smoothRamp(0.2, 0.9, getSkyFacing(surface));
  float clearing = isStreet(surface) || surface.material == MATERIAL_ICE || surface.kind == KIND_PROP ? 0.35 : 1.0;
  return canHoldSnow(surface) ? uFrost * uFrost * exposure * clearing * (0.48 + 0.28 * patchNoise) : 0.0;
}

// In a frost, ice grows out from the shore.
float getIceCoverage(Surface surface, float patchNoise) {
  float iceWidth = 0.6 + 2.4 * patchNoise;
  bool isFrozen = uIce > 0.0 && isWater(surface) && surface.normal.y > 0.5;
  // A perspective view has no shore grid, and shows floes.
  vec2 floeWaves = abs(fract(surface.position.xz * vec2(0.037, 0.023) + abs(fract(surface.position.zx * 0.017) - 0.5) * 1.7) - 0.5);
  float iceDistance = isPerspective() ? length(floeWaves) * 8.0 : getOffshoreDistance(surface.position.xz);
  return isFrozen ? smoothRamp(0.1, -0.1, iceDistance - iceWidth) : 0.0;
}

#endif
