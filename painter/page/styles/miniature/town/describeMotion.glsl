// Writes what animateTown.glsl needs in every frame: the phase at which a cloud's shadow arrives (r), the share of
// sunlight that it takes away (g), the fraction of the loop that it stays (b), and foliage or a lit window (a).

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/atmosphere.glsl"
#include "../include/emission.glsl"

const float MEAN_SUNLIGHT = 0.65;
const float LANDMARK_SHADOW_STRENGTH = 0.5;

uniform sampler2D uOcclusion;
// From 0 for a picture that is sharp throughout to 1 for a shallow depth of field.
uniform float uBackgroundBlur;
// The plan position that is sunlit at phase 0 (xy), and the distance between two shadows (z), in scene units.
uniform vec3 uCloudShadowField;

void main() {
  Surface surface = readSurface(toTexel(vView));
  vec2 offset = (surface.position.xz - uSunDirection.xz * surface.position.y * 0.5 - uCloudShadowField.xy) / uCloudShadowField.z;
  vec2 downwind = uViewToScene[0].xz * uWindSign * 0.8 + normalize(getCameraDirection().xz) * 0.6;
  float arrivalPhase = dot(offset, downwind) + 0.5 + (getNoise(offset * 5.0 + uSeedOffset) - 0.5) * 0.3;
  float duration = getNoise(offset * 3.3 + uSeedOffset.yx);

  float shadowFactor = 1.0 - sampleLayer(uOcclusion, toTownUv(vView)).a;
  float sunlight = smoothRamp(-0.05, 0.45, dot(surface.normal, uSunDirection)) * shadowFactor;
  // Out of focus, a sharp mask would bring back the edges that the lens has blurred.
  float defocus = smoothRamp(0.2, 0.4, getDefocus(surface.position)) * uBackgroundBlur;
  float transmittance = 1.0 - getAtmosphere(surface.position, vView).a;
  sunlight = mix(sunlight, MEAN_SUNLIGHT, defocus) * transmittance * transmittance;
  if (surface.kind == KIND_LANDMARK) sunlight *= LANDMARK_SHADOW_STRENGTH;
  float motion = 0.5;
  if (surface.material == MATERIAL_FOLIAGE && surface.kind == KIND_PLANT) motion += 0.25 * min(sqrt(getViewScale(surface.position)), 2.0);
  if (isLitRoom(surface)) motion = 0.0;
  fragmentColor = vec4(fract(arrivalPhase), surface.material == MATERIAL_NONE ? 0.0 : sunlight, duration, motion);
}
