// Writes the encoded radiance that flat water or a wet street mirrors.
// Alpha is 0 on other surfaces, and grows with the length of the reflected ray.

#include "../../../shaders/include/reflection.glsl"
#include "../include/hdr.glsl"
#include "../include/atmosphere.glsl"
#include "mirrorSurface.glsl"

const float MIN_MIRROR_ALPHA = 0.02;
const vec3 FAR_SKY_GAIN = vec3(1.5);
const vec3 NEAR_SKY_GAIN = vec3(1.1, 1.8, 1.75);

uniform sampler2D uRadiance;
uniform sampler2D uBackdrop;
uniform sampler2D uClouds;
uniform vec4 uCloudArea;

vec3 getMirroredSky(Surface surface) {
  vec2 view = vec2(vView.x, 2.0 * uSkySpan.x - vView.y);
  vec4 clouds = sampleLayer(uClouds, toAreaUv(view, uCloudArea));
  vec3 sky = sampleLayer(uBackdrop, toFrameUv(view)).rgb * (1.0 - clouds.a) + clouds.rgb;
  // From above, water would mirror only the dark zenith. It borrows the low sky, so that a river glows at sunset.
  float steepness = isPerspective() ? getCameraDirection(surface.position).y : 0.38 - vView.y * 0.003;
  vec3 lowSky = getSkyGradient(steepness * 2.0 + getMirrorPatches(surface) * 0.3 - 0.42);
  lowSky *= isPerspective() ? mix(FAR_SKY_GAIN, NEAR_SKY_GAIN, smoothRamp(0.3, 0.52, steepness)) : vec3(1.2 + uDarkness);
  // A bright day sky would turn the water white.
  lowSky /= 1.0 + 0.6 * min(lowSky.g, lowSky.b);
  return mix(sky * sky, lowSky, uIsHighCamera);
}

void main() {
  Surface surface = readSurface(toTexel(vView));
  Reflection reflection = traceReflection(surface.position);
  vec4 town = sampleLayer(uRadiance, toTownUv(reflection.view)) * reflection.coverage * (1.0 - getRibbonFraction(surface));
  vec3 encoded = town.rgb + encodeRadiance(getMirroredSky(surface)) * (1.0 - town.a);
  fragmentColor = isMirror(surface) ? vec4(encoded, max(reflection.rayFraction, MIN_MIRROR_ALPHA)) : vec4(0.0);
}
