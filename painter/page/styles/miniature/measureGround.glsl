// Writes 1 if the ground behind the town's name is pale, and otherwise 0.

const int TAP_COUNT = 16;
const float PALE_LUMINANCE = 0.7;

uniform sampler2D uTown;
uniform vec4 uCaptionArea;

void main() {
  float sum = 0.0;
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    vec2 view = uCaptionArea.xy + getDiscPoint(tap, TAP_COUNT) * uCaptionArea.zw * vec2(0.3, 0.6);
    sum += getLuminance(fetchLayer(uTown, toTownUv(view)).rgb);
  }
  fragmentColor = vec4(step(PALE_LUMINANCE, sum / float(TAP_COUNT)));
}
