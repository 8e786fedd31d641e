// Draws the static town into a frame, with the motions that its surface mask selects.

#include "../include/townMotion.glsl"

uniform sampler2D uSurfaceMask;

void main() {
  vec3 mask = sampleLayer(uSurfaceMask, toTownUv(vView)).rgb;
  fragmentColor = sampleMovingTown(vView, mask.g, mask.b);
}
