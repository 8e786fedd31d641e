// The ring of one raindrop on a street or on water. `vParameters.x` is its age.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "../include/print.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  float age = vParameters.x;
  float ring = getCoverage((abs(length(vLocal) - 0.85 * sqrt(age)) - 0.14 * (1.0 - age)) * vSize.y * 0.5);
  fragmentColor = vec4(uPaperInk, 1.0) * 0.8 * ring * float(isStreet(surface) || isWater(surface));
}
