// Drawn rain is boldest against the sky, so that it does not break up the buildings.

#include "gBuffer.glsl"

const float RAIN_OVER_TOWN = 0.45;
const float RAIN_OVER_LANDMARK = 0.22;

float getRainVisibility(vec2 view) {
  ivec2 texel = toTexel(view);
  if (readMaterial(texel) == MATERIAL_NONE) return 1.0;
  return readKind(texel) == KIND_LANDMARK ? RAIN_OVER_LANDMARK : RAIN_OVER_TOWN;
}
