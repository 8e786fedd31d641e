// Reduces the shaded town to premultiplied linear light, for depth of field and bloom.
// Texels are decoded before they are averaged, or a small lamp would lose its brightness.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/hdr.glsl"

const int TAP_COUNT = 4;

uniform sampler2D uRadiance;

void main() {
  fragmentColor = vec4(0.0);
  for (int tap = 0; tap < TAP_COUNT; tap++) {
    vec2 offset = getRotation(float(tap) * PI / 2.0) * vec2(0.36, 0.13) * uPixelSize;
    fragmentColor += decodeRadiance(texelFetch(uRadiance, toTexel(vView + offset), 0)) / float(TAP_COUNT);
  }
}
