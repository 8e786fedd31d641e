// Lights a mover in a video, per vertex. It borrows the indirect light and lamplight of the static surface behind it.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/shadowMap.glsl"
#include "../../../shaders/programs/mesh.attributes.glsl"
#include "../include/shadeSurface.glsl"
#include "../include/toneMap.glsl"

const int SHADOW_TAP_COUNT = 2;
// In scene units.
const float PENUMBRA_RADIUS = 0.4;

uniform sampler2D uOcclusion;
uniform sampler2D uLampLight;
uniform sampler2D uGlow;

out vec3 vColor;

void main() {
  Surface surface = getVertexSurface();
  surface.color = mix(surface.color, vec3(1.0), getSnowCoverage(surface, 0.5));
  vec3 view = projectPoint(position);
  vec2 uv = toTownUv(view.xy);
  float proximity = smoothRamp(14.0, 3.0, (view.z - readDepth(toTexel(view.xy))) / getDepthScale(view.z));

  Illumination light;
  light.shadowFactor = filterShadow(surface, mat2(PENUMBRA_RADIUS), SHADOW_TAP_COUNT);
  light.skyVisibility = (0.75 + 0.25 * surface.normal.y) * mix(1.0, sampleLayer(uOcclusion, uv).r, proximity * 0.5);
  light.ambientOcclusion = 0.88 + 0.12 * surface.normal.y;
  light.lamps = HAS_LAMPS ? sampleLayer(uLampLight, uv).rgb * (0.25 + 0.45 * proximity) + LAMP_COLOR * 0.08 * uDarkness : vec3(0.0);
  vec3 radiance = shadeSurface(surface, NO_DETAIL, light, view.xy);
  if (HAS_LAMPS) radiance += sampleLayer(uGlow, uv).rgb;

  vColor = applyToneMap(radiance * getVignette(view.xy));
  gl_Position = toClip(uProjection * vec4(position, 1.0), uDepthLimits);
}
