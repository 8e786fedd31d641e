// Writes where the town shines after dark (r), where its landmarks are (g), and their luminance (b).

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/landscape.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  float landmark = float(surface.kind == KIND_LANDMARK);
  fragmentColor = vec4(getGlowLevel(surface), landmark, landmark * getLuminance(surface.color), 1.0);
}
