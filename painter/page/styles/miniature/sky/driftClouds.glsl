// Draws the clouds of an open sky as they drift and billow.

#include "../../../shaders/include/shapes.glsl"
#include "../include/sky.glsl"

const vec3 FLASH_COLOR = vec3(0.16, 0.15, 0.12);
// In view units.
const vec2 BILLOW_AMPLITUDE = vec2(0.45, 0.16);
const vec2 BILLOW_WAVELENGTH = vec2(46.0, 70.0);

uniform sampler2D uClouds;
uniform vec4 uCloudArea;
// In view units.
uniform float uDrift;
uniform float uFlash;

void main() {
  // A wave runs downwind through the clouds. It is subtracted at phase 0, so that a still is undistorted.
  vec2 start = dot(vView, vec2(uWindSign, 1.0) / BILLOW_WAVELENGTH) + vec2(0.0, 0.25);
  vec2 offset = vec2(uDrift, 0.0) + (getWave(start - uPhase) - getWave(start)) * BILLOW_AMPLITUDE;
  // Clouds near the horizon are farther away, and seem slower.
  float parallax = 0.4 + getAltitude(vView) * 1.6;
  vec4 color = sampleLayer(uClouds, toAreaUv(vView - offset * parallax, uCloudArea));
  fragmentColor = vec4(color.rgb * (1.0 + FLASH_COLOR * uFlash), color.a);
}
