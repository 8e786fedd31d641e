// Writes what each level surface mirrors. Alpha is 1 for the town and 0 for the sky.

#include "../../../shaders/include/reflection.glsl"
#include "../include/water.glsl"

// The sky's reflection is this much shorter than the sky, so that its clouds and disc fit in the water.
const float SKY_FORESHORTENING = 0.72;

uniform sampler2D uTown;
uniform sampler2D uSky;

void main() {
  Reflection reflection = traceReflection(readSurface(toTexel(vView)).position);
  vec2 skyView = vec2(vView.x, uHorizonLevel + (uHorizonLevel - vView.y) / SKY_FORESHORTENING);
  vec3 sky = isPerspective() ? sampleLayer(uSky, toFrameUv(skyView)).rgb : getOrthographicSkyReflection(vView);
  vec4 town = sampleLayer(uTown, toTownUv(reflection.view));
  fragmentColor = reflection.coverage * town.a > 0.5 ? vec4(town.rgb, 1.0) : vec4(sky, 0.0);
}
