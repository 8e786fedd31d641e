// One direction of a Gaussian blur of the sheets' height, which writes its mean (x) and its standard deviation (y).

const int TAP_RADIUS = 6;
const float TAP_VARIANCE = 7.0;

uniform sampler2D uMoments;
// The offset between taps, in texture coordinates.
uniform vec2 uStep;

void main() {
  vec2 uv = toAreaUv(vView, uTargetArea);
  float center = sampleLayer(uMoments, uv).x;
  vec3 sum = vec3(0.0);
  for (int tap = -TAP_RADIUS; tap <= TAP_RADIUS; tap++) {
    vec2 moments = sampleLayer(uMoments, uv + uStep * float(tap)).xy - vec2(center, 0.0);
    sum += vec3(moments.x, dot(moments, moments), 1.0) * exp(-float(tap * tap) / (2.0 * TAP_VARIANCE));
  }
  vec2 means = sum.xy / sum.z;
  fragmentColor = vec4(center + means.x, sqrt(max(0.0, means.y - means.x * means.x)), 0.0, 1.0);
}
