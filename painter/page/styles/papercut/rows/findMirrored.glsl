// Keeps what shows in a reflection: the landmarks and the lights. The rest of the town would only muddy it.
#include "../../../shaders/include/gBuffer.glsl"
#include "../include/paper.glsl"

uniform sampler2D uRows;
uniform sampler2D uLights;

void main() {
  vec3 color = sampleLayer(uRows, toTownUv(vView)).rgb;
  vec3 light = sampleLayer(uLights, toTownUv(vView)).rgb;
  float lightCoverage = saturate(getMaxChannel(light) * 3.0);
  vec4 lamps = vec4(sqrt(light / max(getMaxChannel(light), 0.01)), 1.0) * lightCoverage;
  fragmentColor = readKind(toTexel(vView)) == KIND_LANDMARK ? vec4(mix(color, uSkyPapers[0], 0.25 * (1.0 - getBacklighting())), 1.0) : lamps;
}
