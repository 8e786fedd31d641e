// Writes 1 where the town shines after dark.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/landscape.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  fragmentColor = vec4(getGlowLevel(surface));
}
