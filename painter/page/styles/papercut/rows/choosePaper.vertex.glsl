// Chooses the paper of each vertex, which costs far less than choosing it for each of the supersampled pixels.
#include "../../../shaders/programs/mesh.attributes.glsl"
#include "paperColor.glsl"

// 1 where cutContours.glsl follows.
uniform float uCutsContours;

out vec3 vPosition;
out vec3 vNormal;
out vec3 vPaper;
flat out vec4 vTraits;

bool isGroundCover(Surface surface) {
  bool isNatural = surface.material == MATERIAL_ROCK || surface.material == MATERIAL_GRASS || surface.material == MATERIAL_SNOW;
  return isNatural && (surface.kind == KIND_LANDMARK || surface.kind == KIND_BACKDROP);
}

// Evens out a landform's facets, so that each of its sheets has one tone.
vec3 flattenLandform(Surface surface) {
  float luminance = surface.material == MATERIAL_SNOW ? 0.94 : surface.material == MATERIAL_ROCK ? 0.62 : 0.5;
  return surface.color / getLuminance(surface.color) * luminance;
}

void main() {
  Surface surface = getVertexSurface();
  bool isLandform = uCutsContours > 0.0 && isGroundCover(surface);
  bool isStreet = surface.kind == KIND_GROUND && (surface.material == MATERIAL_PAVING || surface.material == MATERIAL_ROAD);
  Paper paper = choosePaper(surface, isLandform ? flattenLandform(surface) : surface.color);
  vPosition = position;
  vNormal = surface.normal;
  vPaper = paper.color;
  vTraits = vec4(paper.tag, paper.foldStrength, isStreet, isLandform);
  gl_Position = toClip(uProjection * vec4(position, 1.0), uDepthLimits);
}
