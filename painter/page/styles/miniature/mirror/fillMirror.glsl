// Extends the reflections behind boats, people and shores, because waves displace lookups to there.

uniform sampler2D uSource;
uniform sampler2D uBlurred;

void main() {
  vec4 sharp = texelFetch(uSource, ivec2(gl_FragCoord.xy), 0);
  vec4 blurred = sampleLayer(uBlurred, toTownUv(vView));
  fragmentColor = vec4(sharp.rgb + blurred.rgb / max(blurred.a, 1e-4) * (1.0 - sharp.a), 1.0);
}
