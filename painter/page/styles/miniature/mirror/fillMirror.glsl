// Extends the reflections behind boats, people and shores, because waves displace lookups to there.

uniform sampler2D uSource;
uniform sampler2D uBlurred;

void main() {
  // Sampling between two rows averages the dither of streakMirror.glsl.
  vec4 sharp = sampleLayer(uSource, toTownUv(vView + vec2(0.0, 0.5 * uPixelSize)));
  vec4 blurred = sampleLayer(uBlurred, toTownUv(vView));
  fragmentColor = vec4(sharp.rgb + blurred.rgb / max(blurred.a, 1e-4) * (1.0 - sharp.a), 1.0);
}
