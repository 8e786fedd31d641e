// Raises the contrast of details that are a few phone pixels wide, as a finer lens would.

const float STRENGTH = 0.5;
// In display space. A larger change would draw halos around lights.
const float MAX_CHANGE = 0.08;

uniform sampler2D uTown;
uniform sampler2D uBlurred;

void main() {
  vec4 color = texelFetch(uTown, ivec2(gl_FragCoord.xy), 0);
  vec4 blurred = sampleLayer(uBlurred, toTownUv(vView));
  float detail = getLuminance(color.rgb - blurred.rgb * color.a / max(blurred.a, 1e-3));
  fragmentColor = vec4(color.rgb * (1.0 + clamp(detail * STRENGTH, -MAX_CHANGE, MAX_CHANGE) / (getLuminance(color.rgb) + 0.1)), color.a);
}
