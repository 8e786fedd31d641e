// Reduces the shaded town to premultiplied linear light, for depth of field and bloom.

#include "../include/hdr.glsl"

uniform sampler2D uRadiance;

void main() {
  vec2 offset = vec2(0.22 * uPixelSize);
  vec4 first = decodeRadiance(sampleLayer(uRadiance, toTownUv(vView + offset)));
  vec4 second = decodeRadiance(sampleLayer(uRadiance, toTownUv(vView - offset)));
  fragmentColor = (first + second) * 0.5;
}
