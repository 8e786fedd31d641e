// Averages four pixels of occlusion.glsl along one axis, within one plane.

#include "../../../shaders/include/gBuffer.glsl"

// In scene units, at a view scale of 1.
const float PLANE_TOLERANCE = 0.35;
const float MIN_WEIGHT = 0.04;

uniform sampler2D uSource;
// One pixel along the axis.
uniform vec2 uDirection;

float readDepthAt(float offset) {
  return readDepth(toTexel(vView + uDirection * uPixelSize * offset));
}

vec4 readSourceAt(float offset) {
  return sampleLayer(uSource, toTownUv(vView + uDirection * uPixelSize * offset));
}

void main() {
  const vec3 OFFSETS = vec3(-1.0, 1.0, 2.0);
  float depth = readDepthAt(0.0);
  vec3 steps = vec3(readDepthAt(OFFSETS.x), readDepthAt(OFFSETS.y), readDepthAt(OFFSETS.z)) - depth;
  // At an edge, the smaller step is the one within the surface.
  float slope = abs(steps.x) < abs(steps.y) ? -steps.x : steps.y;
  float tolerance = PLANE_TOLERANCE * max(getDepthScale(depth), 1.0) + 4.0 * min(abs(slope), 1.0);
  vec3 weights = max(1.0 - abs(steps - slope * OFFSETS) / tolerance, MIN_WEIGHT);
  vec4 sum = readSourceAt(0.0) + readSourceAt(OFFSETS.x) * weights.x + readSourceAt(OFFSETS.y) * weights.y + readSourceAt(OFFSETS.z) * weights.z;
  fragmentColor = sum / (1.0 + weights.x + weights.y + weights.z);
}
