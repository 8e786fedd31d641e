// Combines two blurs of the town's highlights into its bloom, in linear light.

const float NEAR_WEIGHT = 0.17;
const float FAR_WEIGHT = 0.13;

uniform sampler2D uNearGlow;
uniform sampler2D uFarGlow;

void main() {
  vec2 uv = toTownUv(vView);
  float humidity = 1.0 + 1.2 * uFog + 0.8 * uRainfall;
  // A plinth's lights are small in the picture, and need more glow to read as lights.
  float gain = isPerspective() ? 1.0 : 1.9;
  vec3 glow = sampleLayer(uNearGlow, uv).rgb * NEAR_WEIGHT + sampleLayer(uFarGlow, uv).rgb * FAR_WEIGHT * humidity;
  // The sky above the town's area repeats this layer's top row.
  fragmentColor = vec4(glow * gain * smoothRamp(0.004, 0.04, uv.y), 0.0);
}
