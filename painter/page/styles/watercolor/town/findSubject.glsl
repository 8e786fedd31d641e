// Writes where the town shines after dark (r), where its landmarks are (g), their luminance (b) and their ground depth (a).

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/landscape.glsl"

void main() {
  Surface surface = readSurface(toTexel(vView));
  float landmark = float(surface.kind == KIND_LANDMARK);
  fragmentColor = vec4(getGlowLevel(surface), landmark, landmark * getLuminance(surface.color), landmark > 0.0 ? getGroundDepth(surface.position) : 0.0);
}
