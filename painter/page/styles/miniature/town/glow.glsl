// Combines two blurs of the town's lights into one premultiplied glow, in display space.

uniform sampler2D uNearGlow;
uniform sampler2D uFarGlow;

void main() {
  vec2 uv = toTownUv(vView);
  float humidity = 1.0 + 0.8 * uFog + 0.3 * uWetness;
  vec3 glow = (sampleLayer(uNearGlow, uv).rgb * 0.46 + sampleLayer(uFarGlow, uv).rgb * 0.55 * humidity) * (0.3 + 0.7 * uLampLevel);
  glow /= 1.0 + getMaxChannel(glow) * 0.8;
  // With this alpha the blend approximates a screen blend, so highlights keep their detail.
  fragmentColor = vec4(glow, getLuminance(glow) * 0.9) * smoothRamp(0.0, 0.04, min(uv.y, 1.0 - uv.y));
}
