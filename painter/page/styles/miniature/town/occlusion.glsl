// Estimates sky visibility (r), ambient occlusion (g), and a soft shadow's penumbra (b) and coverage (a) from a few samples.
// Each pixel of a 4 x 4 block takes different samples, and denoise.glsl averages the block.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/shadow.glsl"

const int SKY_RAY_COUNT = 2;
const int SKY_STEP_COUNT = 3;
const int OCCLUSION_TAP_COUNT = 5;
// In scene units, at a view scale of 1.
const float OCCLUSION_RADIUS = 1.8;
const float OCCLUSION_STRENGTH = 2.1;
// A caster this far away, in scene units, has the full penumbra in clear weather.
const float SOFT_CASTER_DISTANCE = 14.0;

uniform sampler2D uHeightMap;
uniform vec4 uHeightMapArea;

float getTownHeight(vec3 position) {
  vec2 uv = toAreaUv(vec2(position.x, -position.z), uHeightMapArea);
  return uv == saturate(uv) ? readDepthMap(uHeightMap, uv) : DEPTH_MAP_LIMITS.y;
}

// Follows rays over a height map of the town, which also holds what the camera cannot see.
float getSkyVisibility(Surface surface, mat2 rotation, float jitter) {
  vec3 tangent = normalize(cross(surface.normal, vec3(0.31, 0.1, -0.9)) + 1e-5);
  vec3 bitangent = cross(surface.normal, tangent);
  float visibility = 0.0;
  for (int ray = 0; ray < SKY_RAY_COUNT; ray++) {
    vec2 disc = rotation * normalize(getDiscPoint(ray, SKY_RAY_COUNT)) * sqrt((float(ray) + jitter) / float(SKY_RAY_COUNT)) * 0.97;
    vec3 direction = tangent * disc.x + bitangent * disc.y + surface.normal * sqrt(1.0 - dot(disc, disc));
    float transmission = 1.0;
    float rayLength = 0.9 + 1.4 * fract(jitter * 4.0 + float(ray) * 0.37);
    for (int rayStep = 0; rayStep < SKY_STEP_COUNT; rayStep++) {
      vec3 point = surface.position + surface.normal * 0.7 + direction * rayLength;
      transmission *= 1.0 - 0.76 * saturate(getTownHeight(point) - point.y);
      rayLength *= 2.5;
    }
    visibility += transmission;
  }
  return visibility / float(SKY_RAY_COUNT);
}

float getAmbientOcclusion(Surface surface, mat2 rotation, float jitter) {
  float scale = getViewScale(surface.position);
  float radius = OCCLUSION_RADIUS * inversesqrt(scale);
  float occlusion = 0.0;
  for (int tap = 0; tap < OCCLUSION_TAP_COUNT; tap++) {
    vec2 offset = rotation * normalize(getDiscPoint(tap, OCCLUSION_TAP_COUNT)) * (float(tap) + jitter) / float(OCCLUSION_TAP_COUNT);
    vec3 toOccluder = readSurface(toTexel(vView + offset * radius * scale)).position - surface.position;
    float occluderDistance = length(toOccluder) + 1e-3;
    occlusion += saturate(dot(toOccluder, surface.normal) / occluderDistance - 0.13) * smoothRamp(1.6, 0.4, occluderDistance / radius);
  }
  return saturate(1.0 - OCCLUSION_STRENGTH * occlusion / float(OCCLUSION_TAP_COUNT));
}

void main() {
  Surface surface = readSurface(toTexel(vView));
  float jitter = getBayerThreshold(gl_FragCoord.xy);
  mat2 rotation = getRotation(jitter * 16.0 * GOLDEN_ANGLE);
  vec2 casters = findCasters(surface, uShadowSoftness * SOFT_CASTER_DISTANCE * (0.4 + 0.6 * jitter), rotation);
  float penumbra = min(casters.x / SOFT_CASTER_DISTANCE * (1.0 + 4.0 * uOvercast), casters.y);
  fragmentColor = vec4(getSkyVisibility(surface, rotation, jitter), getAmbientOcclusion(surface, rotation, jitter), penumbra, casters.y);
}
