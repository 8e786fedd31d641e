// The shape of the land, its water and its plinth.

#ifndef GROUND
#define GROUND

uniform float uLandHalfSize;
uniform float uLandCornerRadius;
uniform float uPlinthOverhang;
// The height of the surface that the plinth stands on.
uniform float uFloorLevel;
uniform float uWaterLevel;
uniform sampler2D uShoreDistances;
uniform sampler2D uName;
uniform vec4 uNameArea;

// The distance from the plinth's outline to a point of the ground plan. Negative inside.
float getPlinthDistance(vec2 planPoint) {
  vec2 beyond = abs(planPoint) - (uLandHalfSize - uLandCornerRadius);
  return length(max(beyond, 0.0)) + min(max(beyond.x, beyond.y), 0.0) - uLandCornerRadius - uPlinthOverhang;
}

// The distance from the shore to a point of the ground plan. Negative on land.
float getOffshoreDistance(vec2 planPoint) {
  float gridSize = float(textureSize(uShoreDistances, 0).x);
  return -sampleLayer(uShoreDistances, 0.5 + planPoint / (2.0 * uLandHalfSize) * (1.0 - 1.0 / gridSize)).r;
}

// 1 on the letters of the town's name.
float getNameCoverage(Surface surface) {
  bool isFrontFace = surface.material == MATERIAL_PLINTH && surface.normal.z > 0.9;
  return isFrontFace ? sampleLayer(uName, toAreaUv(surface.position.xy, uNameArea)).a : 0.0;
}

#endif
