// Prints a mover in a video, per vertex. Movers have no outline.
#include "../../../shaders/programs/mesh.attributes.glsl"
#include "../include/shadeSurface.glsl"

out vec3 vColor;
out vec3 vPosition;

void main() {
  vColor = shadeSurface(getVertexSurface(), projectPoint(position).xy);
  vPosition = position;
  gl_Position = toClip(uProjection * vec4(position, 1.0), uDepthLimits);
}
