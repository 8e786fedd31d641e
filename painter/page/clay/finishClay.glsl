// Whitens the lit clay, and converts the premultiplied frame to the straight alpha that image files hold.

// A low sun would otherwise give the model the color of the sky behind it.
const float MAX_DESATURATION = 0.55;
// The dark plinth keeps its color.
const vec2 DESATURATED_BRIGHTNESS_RANGE = vec2(0.3, 0.6);
const float GAIN = 1.05;

uniform sampler2D uSource;

void main() {
  vec4 texel = sampleLayer(uSource, toAreaUv(vView, uFrameArea));
  vec3 color = texel.rgb / max(texel.a, 1e-3);
  float brightness = max(color.r, max(color.g, color.b));
  float desaturation = MAX_DESATURATION * smoothRamp(DESATURATED_BRIGHTNESS_RANGE.x, DESATURATED_BRIGHTNESS_RANGE.y, brightness) * uSunVisibility;
  fragmentColor = vec4(mix(color, vec3(brightness), desaturation) * GAIN, texel.a);
}
