// Copies the sky into the frame, brightened by lightning. The flash ends below the app's text and the top of a surround.

uniform sampler2D uSky;
uniform float uFlash;

void main() {
  fragmentColor = vec4(sampleLayer(uSky, toFrameUv(vView)).rgb * (1.0 + 0.22 * uFlash * smoothRamp(115.0, 70.0, vView.y)), 1.0);
}
