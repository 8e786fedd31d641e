// Writes the swatch of each pixel of the town.

#include "../include/chooseSwatch.glsl"
#include "chosenTexels.glsl"

void main() {
  Surface surface = readSurface(findChosenTexel(vView));
  fragmentColor = surface.material == MATERIAL_NONE ? vec4(0.0) : packSwatch(chooseSwatch(surface, vView));
}
