// Enlarges the backdrop into a frame. Its upper part drifts, and lightning brightens it.

const vec3 FLASH_COLOR = vec3(0.12, 0.12, 0.15);

uniform sampler2D uSource;
// In view units.
uniform float uDrift;
uniform float uFlash;

void main() {
  vec3 color = sampleLayer(uSource, toFrameUv(vView - vec2(uDrift * saturate(vView.y / 60.0 - 0.5), 0.0))).rgb;
  fragmentColor = vec4(color * (1.0 + FLASH_COLOR * uFlash), 1.0);
}
