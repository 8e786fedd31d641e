// The reflection of a lamp: one downward stroke of gold. `vParameters.xy` is the lamp's view position, and a hidden lamp has none.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/pigment.glsl"

void main() {
  float isVisible = step(readDepth(toTexel(vParameters.xy)), vDepth + 1.5);
  float strength = smoothRamp(1.0, 0.1, length(vLocal));
  fragmentColor = blendPigment(mix(ROSE * 0.6 + GAMBOGE * 0.3, GAMBOGE * 0.6, strength), 1.0) * strength * isVisible * vColor.a;
}
