// Blurs linear light over each pixel's circle of confusion, so that far lights open into discs. Writes encoded radiance.

#include "../include/hdr.glsl"

const int TAP_COUNT = 14;

uniform sampler2D uSource;
uniform sampler2D uBlurRadius;

void main() {
  ivec2 texel = ivec2(gl_FragCoord.xy);
  ivec2 lastTexel = textureSize(uSource, 0) - 1;
  float radius = texelFetch(uBlurRadius, texel, 0).r / uPixelSize;
  // Alternate pixels take opposite taps, and the enlargement averages them.
  float signedRadius = ((texel.x + texel.y) & 1) == 0 ? radius : -radius;
  vec4 sum = texelFetch(uSource, texel, 0);
  float totalWeight = 1.0;
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    vec2 point = getDiscPoint(tap, TAP_COUNT);
    ivec2 tapTexel = clamp(ivec2(gl_FragCoord.xy + point * signedRadius), ivec2(0), lastTexel);
    // A tap counts only if its own circle reaches this pixel, so a sharp object does not bleed into its background.
    float weight = saturate(texelFetch(uBlurRadius, tapTexel, 0).r / uPixelSize - length(point) * radius + 1.0);
    sum += texelFetch(uSource, tapTexel, 0) * weight;
    totalWeight += weight;
  }
  fragmentColor = vec4(encodeRadiance(sum.rgb / max(sum.a, 1e-3)), 1.0) * sum.a / totalWeight;
}
