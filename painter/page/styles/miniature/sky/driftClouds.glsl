// Draws the clouds of an open sky as they drift downwind. Two copies fade in and out in turn, so the loop has no seam.

#include "../include/sky.glsl"

const vec3 FLASH_COLOR = vec3(0.3, 0.28, 0.4);

uniform sampler2D uClouds;
uniform vec4 uCloudArea;
// How far each copy has drifted, in view units (xy), and the weight of the second (z).
uniform vec3 uDrift;
uniform float uFlash;

void main() {
  // Clouds near the horizon are farther away, and seem slower.
  vec2 offsets = uDrift.xy * (0.45 + getAltitude(vView) * 1.4);
  vec4 color = sampleLayer(uClouds, toAreaUv(vView - vec2(offsets.x, 0.0), uCloudArea));
  if (IS_DISSOLVING) color = mix(color, sampleLayer(uClouds, toAreaUv(vView - vec2(offsets.y, 0.0), uCloudArea)), uDrift.z);
  fragmentColor = vec4(color.rgb * (1.0 + FLASH_COLOR * uFlash), color.a);
}
