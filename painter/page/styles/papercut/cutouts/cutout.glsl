// Draws a piece of paper and its shadow behind any nearer row. `vParameters` is its centre and size in the texture.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/paper.glsl"

uniform sampler2D uCutouts;

void main() {
  vec4 color = sampleLayer(uCutouts, vParameters.xy + vLocal * vec2(0.5, -0.5) * vParameters.zw);
  bool isBehindRow = readDepth(toTexel(vView)) > vDepth;
  fragmentColor = isBehindRow ? vec4(0.0) : applyFibers(color, vLocal * vSize * 0.5) * vColor.a;
}
