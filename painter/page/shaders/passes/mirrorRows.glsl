// Finds what the water or street of a picture in rows mirrors about one level.
#include "../include/gBuffer.glsl"

// A reflection is this much shorter than its source, so that more of a tower fits in the water.
const float FORESHORTENING = 0.8;

uniform sampler2D uSource;
uniform float uLevel;
// The z behind which the mirrored rows start (x), at which they end (y), and at which the mirroring rows end (z).
uniform vec3 uDepths;

void main() {
  vec2 source = vec2(vView.x, uLevel + (uLevel - vView.y) / FORESHORTENING);
  float sourceDepth = readDepth(toTexel(source));
  float ownDepth = readDepth(toTexel(vView));
  bool isMirrored = sourceDepth > uDepths.x && sourceDepth <= uDepths.y;
  bool isMirror = vView.y < uLevel && ownDepth > uDepths.y && ownDepth <= uDepths.z;
  if (!isMirrored || !isMirror) discard;
  fragmentColor = sampleLayer(uSource, toTownUv(source));
}
