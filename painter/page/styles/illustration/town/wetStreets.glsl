// Overprints wet streets with what they mirror, cut into bars.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "../include/print.glsl"

uniform sampler2D uReflection;

void main() {
  vec4 reflection = sampleLayer(uReflection, toTownUv(vView + vec2(0.25 * getWave(vView.y * 0.7), 0.0)));
  vec3 ink = reflection.rgb + uCloudInk * (1.0 - reflection.a);
  float puddle = smoothRamp(0.15, 0.6, getNoise(vView * vec2(0.16, 0.5)));
  fragmentColor = vec4(ink, 1.0) * getLineCoverage(vView.y, 0.6, 0.8 * puddle) * 0.8 * uWetness * float(isStreet(readSurface(toTexel(vView))));
}
