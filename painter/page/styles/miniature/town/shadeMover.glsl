// Lights a mover in a video. It borrows the indirect light and lamplight of the static surface behind it.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/shadow.glsl"
#include "../include/shadeSurface.glsl"

uniform sampler2D uOcclusion;
uniform sampler2D uLampLight;

void main() {
  Surface surface = getMeshSurface();
  if (isHidden(surface.position)) discard;
  surface.color = mix(surface.color, vec3(1.0), getSnowCoverage(surface, 0.5));
  vec3 view = projectPoint(surface.position);
  float proximity = smoothRamp(9.0, 3.0, view.z - readDepth(toTexel(view.xy)));

  Illumination light;
  light.sunExposure = getSunExposure(surface, 0.1 + uShadowSoftness * 4.0);
  light.skyAccess = (0.65 + 0.35 * surface.normal.y) * mix(1.0, sampleLayer(uOcclusion, toTownUv(view.xy)).r, proximity * 0.5);
  light.contact = 0.85 + 0.15 * surface.normal.y;
  light.bounce = uBounceColor * 0.8;
  light.lamps = sampleLayer(uLampLight, toTownUv(view.xy)).rgb * proximity * 0.7 + LAMP_COLOR * 0.12 * uDarkness;
  fragmentColor = vec4(shadeSurface(surface, light), 1.0);
}
