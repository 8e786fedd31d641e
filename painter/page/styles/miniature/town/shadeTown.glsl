// Lights the G-buffer, with recessed windows and shadows that soften with distance from their caster. Writes encoded radiance.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/shadow.glsl"
#include "../include/finish.glsl"
#include "../include/hdr.glsl"
#include "../include/shadeSurface.glsl"

const int SHARP_SHADOW_TAP_COUNT = 3;
// In scene units.
const float REVEAL_DEPTH = 0.15;
const float MAX_SHARP_PENUMBRA = 0.5;
const float REVEAL_OCCLUSION = 0.42;

uniform sampler2D uOcclusion;
uniform sampler2D uLampLight;
// Metering leaves out the dark plinth.
uniform float uSkippedMaterial;

// Windows are flat in the mesh. Glass just below or beside its frame, on the sun's side, is shaded as if it were recessed.
bool isInReveal(Surface surface) {
  vec2 toFrame = vec2(0.55 * sign(toView(uSunDirection).x), 1.0) * REVEAL_DEPTH * getViewScale(surface.position);
  return surface.material == MATERIAL_WINDOW && readMaterial(toTexel(vView + toFrame)) != MATERIAL_WINDOW;
}

void main() {
  vec2 uv = toTownUv(vView);
  Surface surface = readSurface(toTexel(vView));
  vec4 occlusion = sampleLayer(uOcclusion, uv);
  float softShadowFactor = 1.0 - occlusion.a;
  float penumbraFraction = saturate(occlusion.b / max(occlusion.a, 0.01));
  float jitter = getBayerThreshold(gl_FragCoord.xy);
  float sharpRadius = uShadowTexelSize * 1.1 + penumbraFraction * MAX_SHARP_PENUMBRA;
  float sharpShadowFactor = filterShadow(surface, getRotation(jitter * TAU) * sharpRadius, SHARP_SHADOW_TAP_COUNT);

  Illumination light;
  light.shadowFactor = mix(sharpShadowFactor, softShadowFactor, sqrt(penumbraFraction));
  light.skyVisibility = occlusion.r;
  light.ambientOcclusion = occlusion.g;
  light.lamps = HAS_LAMPS ? sampleLayer(uLampLight, uv).rgb : vec3(0.0);
  if (isInReveal(surface)) {
    light.shadowFactor = 0.0;
    light.ambientOcclusion *= REVEAL_OCCLUSION;
  }

  SurfaceDetail detail = getSurfaceDetail(surface);
  vec3 radiance = shadeSurface(applyFinish(surface, detail), detail, light, vView);
  bool isSkipped = surface.material == MATERIAL_NONE || surface.material == int(uSkippedMaterial);
  fragmentColor = isSkipped ? vec4(0.0) : vec4(encodeRadiance(radiance) + (jitter - 0.5) / 255.0, 1.0);
}
