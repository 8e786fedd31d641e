// Resolves the supersampled town, and blurs its front and back slightly, as a macro lens would.

const int TAP_COUNT = 8;
// In view units.
const float MAX_BLUR_RADIUS = 0.22;

uniform sampler2D uSource;
uniform sampler2D uFocus;

void main() {
  vec4 focus = sampleLayer(uFocus, toTownUv(vView));
  float radius = MAX_BLUR_RADIUS * focus.r / max(focus.a, 1e-3);
  vec4 sum = vec4(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    sum += sampleLayer(uSource, toTownUv(vView + getDiscPoint(tap, TAP_COUNT) * radius));
  }
  fragmentColor = sum / float(TAP_COUNT);
}
