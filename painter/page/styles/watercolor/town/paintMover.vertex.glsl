// Paints a mover in a video, per vertex.
#include "../../../shaders/programs/mesh.attributes.glsl"
#include "../include/paintSurface.glsl"

// It compensates for the edge darkening and pencil that a still gives the same object.
const float DENSITY_GAIN = 1.2;

out vec3 vColor;

void main() {
  Surface surface = getVertexSurface();
  // A mover's id changes during the loop, and would change its pigments with it.
  surface.objectId = 0;
  vColor = blendPigment(paintSurface(surface, projectPoint(position).xy, 0.0) * DENSITY_GAIN, 1.0).rgb;
  gl_Position = toClip(uProjection * vec4(position, 1.0), uDepthLimits);
}
