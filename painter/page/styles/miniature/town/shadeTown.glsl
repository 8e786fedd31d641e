// Lights the G-buffer, with rounded edges and shadows that soften with distance from their caster.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/shadow.glsl"
#include "../include/finish.glsl"
#include "../include/shadeSurface.glsl"

// In scene units.
const float BEVEL_WIDTH = 0.1;
const float MIN_PENUMBRA = 0.07;
// The penumbra of the most distant caster, per unit of `uShadowSoftness`.
const float PENUMBRA_SCALE = 22.0;

uniform sampler2D uOcclusion;
uniform sampler2D uBounce;
uniform sampler2D uLampLight;

// Bends the normal near a convex edge and lightens the edge, like worn paint on a model.
Surface applyBevel(Surface surface, ivec2 texel) {
  const ivec2 DIRECTIONS[4] = ivec2[](ivec2(1, 0), ivec2(-1, 0), ivec2(0, 1), ivec2(0, -1));
  int reach = int(BEVEL_WIDTH / uPixelSize + 0.5);
  float depth = readDepth(texel);
  vec3 bend = vec3(0.0);
  for (int tap = 0; tap < 4; tap++) {
    ivec2 neighbor = clampTexel(texel + DIRECTIONS[tap] * reach);
    vec3 offset = vec3(vec2(DIRECTIONS[tap] * reach) * vec2(uPixelSize, -uPixelSize), readDepth(neighbor) - depth);
    vec3 turn = readNormal(neighbor) - surface.normal;
    bool isConvex = abs(offset.z) < 3.0 * BEVEL_WIDTH && dot(turn, toScene(offset)) > 0.0;
    bend += isConvex ? turn : vec3(0.0);
  }
  surface.color *= 1.0 + min(-dot(bend, surface.normal), 1.5) * 0.055;
  surface.normal = normalize(surface.normal + bend * 0.2);
  return surface;
}

void main() {
  ivec2 texel = ivec2(gl_FragCoord.xy);
  vec2 uv = toTownUv(vView);
  Surface surface = readSurface(texel);
  vec3 occlusion = sampleLayer(uOcclusion, uv).rgb;
  vec4 bounce = sampleLayer(uBounce, toTownUv(vView + toView(surface.normal).xy * 2.5));

  Illumination light;
  light.sunExposure = getSunExposure(surface, max(MIN_PENUMBRA, uShadowTexelSize) + occlusion.b * uShadowSoftness * PENUMBRA_SCALE);
  light.skyAccess = occlusion.r;
  light.contact = occlusion.g;
  light.bounce = bounce.rgb / max(bounce.a, 0.02);
  light.lamps = sampleLayer(uLampLight, uv).rgb;
  fragmentColor = surface.material == MATERIAL_NONE ? vec4(0.0) : vec4(shadeSurface(applyFinish(applyBevel(surface, texel)), light), 1.0);
}
