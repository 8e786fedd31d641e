// Stores linear light of any brightness in eight bits a channel, which a software renderer filters fastest.
// Filtering encoded values also keeps the edges of bright lights smooth.

#ifndef HDR
#define HDR

const float MAX_RADIANCE = 14.0;

vec3 encodeRadiance(vec3 radiance) {
  return sqrt(max(radiance, 0.0) * (1.0 / (1.0 + getMaxChannel(radiance))));
}

vec3 decodeRadiance(vec3 encoded) {
  vec3 compressed = encoded * encoded;
  return compressed * (1.0 / max(1.0 - getMaxChannel(compressed), 1.0 / MAX_RADIANCE));
}

// Both the texel and the result are premultiplied by coverage.
vec4 decodeRadiance(vec4 texel) {
  return vec4(decodeRadiance(texel.rgb * (1.0 / max(texel.a, 1e-3))), 1.0) * texel.a;
}

#endif
