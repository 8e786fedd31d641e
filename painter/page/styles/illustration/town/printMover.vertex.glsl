// Prints a mover in a video, per vertex. Movers have no outline.
#include "../../../shaders/programs/mesh.attributes.glsl"
#include "../include/shadeSurface.glsl"

out vec3 vColor;

void main() {
  vColor = shadeSurface(getVertexSurface(), projectPoint(position).xy);
  gl_Position = toClip(uProjection * vec4(position, 1.0), uDepthLimits);
}
