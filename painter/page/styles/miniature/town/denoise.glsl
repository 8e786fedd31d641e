// Averages a 4 x 4 block of occlusion.glsl within one plane. Writes sky access, contact shadow and the mean caster distance.

#include "../../../shaders/include/gBuffer.glsl"

// In scene units.
const float PLANE_TOLERANCE = 0.2;

uniform sampler2D uSource;

void main() {
  ivec2 texel = toTexel(vView);
  vec3 position = readViewPosition(texel);
  vec3 normal = toView(readNormal(texel));
  vec4 sum = vec4(0.0);
  float totalWeight = 0.0;
  for (int tap = 0; tap < 16; tap++) {
    vec2 view = vView + vec2(tap % 4 - 2, tap / 4 - 2) * uPixelSize;
    vec3 offset = readViewPosition(toTexel(view)) - position;
    float weight = max(1.0 - abs(dot(offset, normal)) / PLANE_TOLERANCE - abs(offset.z) * 0.2, 0.02);
    sum += sampleLayer(uSource, toTownUv(view)) * weight;
    totalWeight += weight;
  }
  fragmentColor = vec4(sum.rg / totalWeight, sum.b / max(sum.a, 1e-3), 1.0);
}
