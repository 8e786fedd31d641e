// Gives each face of a mesh one flat paper colour.
#include "paperColor.glsl"

void main() {
  Surface surface = getMeshSurface();
  fragmentColor = choosePaper(surface, surface.color, getFoldTint(surface.normal));
}
