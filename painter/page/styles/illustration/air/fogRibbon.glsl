// A tapering ribbon of fog, solid along its crest and dotted below, which passes behind whatever is nearer.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/print.glsl"

// Only dots pass in front of a landmark.
const float LANDMARK_FOG_TONE = 0.5;

void main() {
  vec2 point = vLocal * vSize * 0.5;
  float halfThickness = vSize.y * 0.36 * (1.0 - vLocal.x * vLocal.x);
  float crestDepth = halfThickness - point.y + vSize.y * 0.13 * getWave(point.x * 0.022 + vParameters.x - uPhase * uWindSign);
  float clearance = saturate((vDepth - readDepth(toTexel(vView))) / 7.0);
  if (readKind(toTexel(vView)) == KIND_LANDMARK) clearance *= LANDMARK_FOG_TONE;
  float tone = min((2.0 * halfThickness - crestDepth) / (vSize.y * 0.4), clearance);
  fragmentColor = vec4(vColor.rgb, 1.0) * vColor.a * getCoverage(-crestDepth) * getDotCoverage(vView, FINE_PITCH * 1.3, tone);
}
