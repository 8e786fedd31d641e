// Blends a rainbow over the backdrop, behind the town.

// In view units.
const vec2 CENTRE = vec2(0.0, 8.0);
const float RADIUS = 62.0;
const float HALF_WIDTH = 5.0;

void main() {
  float across = (distance(vView, CENTRE) - RADIUS) / HALF_WIDTH;
  vec3 spectrum = saturate(1.0 - abs(across - vec3(0.5, 0.0, -0.55)) * 1.6) + vec3(0.4, 0.0, 0.0) * saturate(1.0 - abs(across + 0.85) * 3.0);
  float opacity = smoothRamp(1.2, 0.5, abs(across)) * smoothRamp(4.0, 40.0, vView.y) * 0.42;
  fragmentColor = vec4(spectrum * 1.15 + 0.06, 1.0) * opacity;
}
