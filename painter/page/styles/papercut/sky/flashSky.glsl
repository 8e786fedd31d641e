// Copies the sky into the frame, brightened by lightning.

uniform sampler2D uSky;
uniform float uFlash;

void main() {
  fragmentColor = vec4(sampleLayer(uSky, toFrameUv(vView)).rgb * (1.0 + 0.22 * uFlash), 1.0);
}
