// Draws the parts of a lit mover that the static town does not hide.

#include "../include/gBuffer.glsl"

in vec3 vColor;

out vec4 fragmentColor;

void main() {
  // The movers' layer has the G-buffer's size and projection.
  if (gl_FragCoord.z > texelFetch(uDepthBuffer, ivec2(gl_FragCoord.xy), 0).r) discard;
  fragmentColor = vec4(vColor, 1.0);
}
