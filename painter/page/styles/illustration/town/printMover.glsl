// Prints a mover in a video. Movers have no outline.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/shadeSurface.glsl"

void main() {
  Surface surface = getMeshSurface();
  if (isHidden(surface.position)) discard;
  fragmentColor = vec4(shadeSurface(surface, projectPoint(surface.position).xy), 1.0);
}
