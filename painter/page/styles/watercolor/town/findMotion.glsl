// Writes the coverage of what changes in every frame: open water (r), wet streets (g) and foliage (b).

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/landscape.glsl"
#include "../include/pigment.glsl"
#include "../include/paintCoverage.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  float water = float(isWater(surface)) * (1.0 - getIceCoverage(surface, getPatchNoise(surface)));
  fragmentColor = vec4(water, float(isStreet(surface)) * uWetness * (1.0 - uSnowCover), surface.material == MATERIAL_FOLIAGE, 1.0) * getPaintCoverage(surface, vView);
}
