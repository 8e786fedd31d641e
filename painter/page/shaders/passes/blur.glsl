// One direction of a Gaussian blur.

const int TAP_RADIUS = 6;
const float TAP_VARIANCE = 7.0;

uniform sampler2D uSource;
// The offset between taps, in texture coordinates.
uniform vec2 uStep;

void main() {
  vec2 uv = toAreaUv(vView, uTargetArea);
  vec4 sum = vec4(0.0);
  float totalWeight = 0.0;
  for (int tap = -TAP_RADIUS; tap <= TAP_RADIUS; tap++) {
    float weight = exp(-float(tap * tap) / (2.0 * TAP_VARIANCE));
    sum += sampleLayer(uSource, uv + uStep * float(tap)) * weight;
    totalWeight += weight;
  }
  fragmentColor = sum / totalWeight;
}
