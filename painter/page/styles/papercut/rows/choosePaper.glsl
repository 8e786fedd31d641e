// Gives each face of a mesh a flat paper color. Alpha tells layerPaper.glsl how to treat it.
#include "shadePaper.glsl"

void main() {
  fragmentColor = vec4(addLightPath(vPaper * getFoldTint()), vTraits.x);
}
