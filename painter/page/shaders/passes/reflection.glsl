// Writes what a level surface mirrors, premultiplied. It is transparent where the surface mirrors the sky.

#include "../include/reflection.glsl"

uniform sampler2D uTown;

void main() {
  Reflection reflection = traceReflection(readSurface(toTexel(vView)).position);
  fragmentColor = reflection.coverage > 0.0 ? sampleLayer(uTown, toTownUv(reflection.view)) * reflection.coverage : vec4(0.0);
}
