// Draws the mirror image of the parts of a lit mover that are above the mirror.

// The height of the mirror, and the greatest height above it that is drawn.
uniform vec2 uMirrorSpan;

in vec3 vColor;
in vec3 vPosition;

out vec4 fragmentColor;

void main() {
  if (vPosition.y < uMirrorSpan.x || vPosition.y > uMirrorSpan.y) discard;
  fragmentColor = vec4(vColor, 1.0);
}
