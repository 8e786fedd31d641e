// Paints a mover in a video.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/paintSurface.glsl"

// It compensates for the edge darkening and pencil that a still gives the same object.
const float DENSITY_GAIN = 1.3;

void main() {
  Surface surface = getMeshSurface();
  // A mover's id changes during the loop, and would change its pigments with it.
  surface.objectId = 0;
  if (isHidden(surface.position)) discard;
  fragmentColor = blendPigment(paintSurface(surface, projectPoint(surface.position).xy) * DENSITY_GAIN, 1.0);
}
