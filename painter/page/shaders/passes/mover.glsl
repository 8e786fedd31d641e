// Draws the parts of a lit mover that the static town does not hide.

#include "../include/gBuffer.glsl"

in vec3 vColor;
in vec3 vPosition;

out vec4 fragmentColor;

void main() {
  if (isHidden(vPosition)) discard;
  fragmentColor = vec4(vColor, 1.0);
}
