// Finds the lines that an artist would draw, in the G-buffer.

#ifndef EDGES
#define EDGES

#include "gBuffer.glsl"

// The nearest surface beside a texel.
struct Occluder {
  ivec2 texel;
  // How far it stands in front of the texel's own plane, in view units.
  float depthStep;
};

ivec2 toTexelOffset(vec2 viewOffset) {
  return ivec2(round(viewOffset * uGBufferSize.x / uTownArea.z));
}

// Opposite taps cancel the slope of a plane, so only a step in depth remains.
Occluder findOccluder(ivec2 texel, float radius) {
  float depth = readDepth(texel);
  Occluder occluder = Occluder(texel, 0.0);
  for (int axis = 0; axis < 4; axis++) {
    ivec2 offset = toTexelOffset(getRotation(float(axis) * PI / 4.0)[0] * max(radius, uPixelSize));
    ivec2 first = clampTexel(texel + offset);
    ivec2 second = clampTexel(texel - offset);
    float firstDepth = readDepth(first);
    float secondDepth = readDepth(second);
    float depthStep = firstDepth + secondDepth - 2.0 * depth;
    if (depthStep > occluder.depthStep) occluder = Occluder(firstDepth > secondDepth ? first : second, depthStep);
  }
  return occluder;
}

// 1 within `width` view units of a fold in the surface.
float findCrease(ivec2 texel, float width) {
  ivec2 offset = toTexelOffset(vec2(max(width, uPixelSize), 0.0));
  vec3 normal = readNormal(texel);
  return step(min(dot(normal, readNormal(clampTexel(texel + offset))), dot(normal, readNormal(clampTexel(texel + offset.yx)))), 0.75);
}

#endif
