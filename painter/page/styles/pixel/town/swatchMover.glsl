// Writes the swatches of the movers of one frame.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/chooseSwatch.glsl"

void main() {
  Surface surface = getMeshSurface();
  if (isHidden(surface.position)) discard;
  fragmentColor = packSwatch(chooseSwatch(surface, projectPoint(surface.position).xy));
}
