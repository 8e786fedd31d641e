// The light of a bolt on the clouds around it, in halftone steps.

#include "../include/print.glsl"

const float STEP_COUNT = 4.0;

void main() {
  float falloff = saturate(1.0 - length(vLocal));
  float glow = screenTone(vView, COARSE_PITCH, falloff * STEP_COUNT, 1.0) / STEP_COUNT;
  // Without alpha it only adds light, which keeps the clouds' shapes.
  fragmentColor = vec4(vColor.rgb, 0.0) * glow * vColor.a;
}
