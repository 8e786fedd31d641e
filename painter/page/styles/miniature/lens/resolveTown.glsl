// Resolves the supersampled town, with its depth of field and bloom, to premultiplied display colors.

#include "../include/hdr.glsl"
#include "../include/toneMap.glsl"

// The blur radii between which the defocused layer takes over, in view units.
const vec2 DEFOCUS_RANGE = vec2(0.03, 0.24);

uniform sampler2D uRadiance;
uniform sampler2D uDefocused;
uniform sampler2D uBlurRadius;
uniform sampler2D uGlow;

void main() {
  vec2 uv = toTownUv(vView);
  vec4 texel = sampleLayer(uRadiance, uv);
  if (HAS_DEFOCUS) texel = mix(texel, sampleLayer(uDefocused, uv), smoothRamp(DEFOCUS_RANGE.x, DEFOCUS_RANGE.y, sampleLayer(uBlurRadius, uv).r));
  vec3 radiance = decodeRadiance(texel.rgb / max(texel.a, 1e-3)) + sampleLayer(uGlow, uv).rgb;
  fragmentColor = vec4(applyToneMap(radiance * getVignette(vView)), 1.0) * texel.a;
}
