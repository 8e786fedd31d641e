// Reads the output of chooseTexels.glsl.

#include "../../../shaders/include/gBuffer.glsl"

uniform sampler2D uTexelChoices;

ivec2 findChosenTexel(vec2 view) {
  return (toTexel(view) / 2) * 2 + ivec2(sampleLayer(uTexelChoices, toTownUv(view)).xy + 0.5);
}
