// Chooses which of a pixel's four G-buffer texels it shows: the one that most of the texels around it resemble.

#include "../../../shaders/include/gBuffer.glsl"

const float OWN_TEXEL_WEIGHT = 4.0;

// Equal for texels of one colour and orientation.
float readSignature(ivec2 texel) {
  return dot(texelFetch(uColorBuffer, texel, 0), vec4(17.0, 59.0, 131.0, 293.0)) + dot(round(readNormal(texel) * 1.4), vec3(3.1, 7.3, 11.7));
}

void main() {
  ivec2 corner = ivec2(gl_FragCoord.xy) * 2;
  vec4 own = vec4(readSignature(corner), readSignature(corner + ivec2(1, 0)), readSignature(corner + ivec2(0, 1)), readSignature(corner + ivec2(1, 1)));
  vec4 support = vec4(0.0);
  for (int index = 0; index < 16; index++) {
    ivec2 offset = ivec2(index % 4, index / 4) - 1;
    bool isOwn = offset == clamp(offset, 0, 1);
    support += step(abs(own - readSignature(clampTexel(corner + offset))), vec4(0.001)) * (isOwn ? OWN_TEXEL_WEIGHT : 1.0);
  }

  vec3 best = vec3(0.0, 0.0, -1.0);
  for (int index = 0; index < 4; index++) {
    ivec2 offset = ivec2(index % 2, index / 2);
    // A cable or a spire stands far in front of its background, and must not be dropped as a sliver.
    float prominence = clamp(readDepth(corner + offset) - readDepth(corner + 1 - offset), 0.0, 5.0);
    float score = support[index] * (1.0 + 0.12 * prominence);
    if (score > best.z) best = vec3(offset, score);
  }
  fragmentColor = vec4(best.xy, 0.0, 1.0);
}
