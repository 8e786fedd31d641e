// Keeps the light that is bright enough to bloom. The eye adapts after dark, so the threshold falls.

const vec2 DAY_THRESHOLDS = vec2(1.0, 2.2);
const vec2 NIGHT_THRESHOLDS = vec2(0.45, 1.5);

uniform sampler2D uSource;

void main() {
  vec3 light = sampleLayer(uSource, toTownUv(vView)).rgb;
  vec2 thresholds = mix(DAY_THRESHOLDS, NIGHT_THRESHOLDS, uDarkness);
  fragmentColor = vec4(light * smoothRamp(thresholds.x, thresholds.y, getMaxChannel(light)), 1.0);
}
