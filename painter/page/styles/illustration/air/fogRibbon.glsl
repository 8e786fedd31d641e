// An airbrushed bank of fog, which passes behind whatever is nearer and never crosses a landmark.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/print.glsl"

// In view units. The bank thins out over this depth in front of a surface.
const float SOFT_DEPTH = 24.0;

void main() {
  ivec2 texel = toTexel(vView);
  float swell = 0.18 * getWave(vLocal.x * vSize.x * 0.008 + vParameters.x - uPhase * uWindSign);
  float density = smoothRamp(0.8, 0.0, abs(vLocal.y + swell)) * smoothRamp(1.0, 0.2, abs(vLocal.x));
  float clearance = readKind(texel) == KIND_LANDMARK ? 0.0 : saturate((vDepth - readDepth(texel)) / SOFT_DEPTH);
  fragmentColor = printInk(vView, vColor.rgb, vColor.a * density * clearance);
}
