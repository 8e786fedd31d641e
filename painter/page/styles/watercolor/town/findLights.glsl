// Writes 1 where the town shines after dark.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/paintSurface.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  fragmentColor = vec4(isEmitting(surface) || getMaxChannel(surface.floodlight) > 0.05);
}
