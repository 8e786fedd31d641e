// Extracts the bright parts of the town, which are blurred into its glow.

uniform sampler2D uTown;

void main() {
  float threshold = mix(0.97, 0.62, uDarkness);
  vec3 sum = vec3(0.0);
  for (int tap = 0; tap < 4; tap++) {
    vec3 color = sampleLayer(uTown, toTownUv(vView + (vec2(tap % 2, tap / 2) - 0.5) * uPixelSize * 0.5)).rgb;
    // Lights are more saturated than snow and white walls, which must not glow.
    float saturation = getMaxChannel(color) - min(color.r, min(color.g, color.b));
    sum += color * color * color * smoothRamp(threshold - 0.1, 1.05, getMaxChannel(color)) * saturate(0.15 + uDarkness * 0.4 + saturation * 2.5);
  }
  fragmentColor = vec4(sum / 4.0, 1.0);
}
