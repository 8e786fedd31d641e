// Estimates sky access (r), contact shadow (g) and the distance of shadow casters (b, a) from a few samples.
// Each pixel of a 4 x 4 block takes different samples, and denoise.glsl averages the block.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/shadow.glsl"

const int SKY_RAY_COUNT = 3;
const int SKY_STEP_COUNT = 3;
const int CONTACT_TAP_COUNT = 7;
// In scene units.
const float CONTACT_RADIUS = 1.6;
const float MAX_CASTER_DISTANCE = 40.0;

uniform sampler2D uHeightMap;
uniform vec4 uHeightMapArea;

float getTownHeight(vec3 position) {
  return readDepthMap(uHeightMap, toAreaUv(vec2(position.x, -position.z), uHeightMapArea));
}

// Follows rays over a height map of the town, which also holds what the camera cannot see.
float getSkyAccess(Surface surface, mat2 rotation, float jitter) {
  vec3 tangent = normalize(cross(surface.normal, vec3(0.31, 0.1, -0.9)) + 1e-5);
  vec3 bitangent = cross(surface.normal, tangent);
  float access = 0.0;
  for (int ray = 0; ray < SKY_RAY_COUNT; ray++) {
    vec2 disc = rotation * normalize(getDiscPoint(ray, SKY_RAY_COUNT)) * sqrt((float(ray) + jitter) / float(SKY_RAY_COUNT)) * 0.97;
    vec3 direction = tangent * disc.x + bitangent * disc.y + surface.normal * sqrt(1.0 - dot(disc, disc));
    float transmission = 1.0;
    float rayLength = 0.9 + 1.2 * fract(jitter * 4.0 + float(ray) * 0.37);
    for (int rayStep = 0; rayStep < SKY_STEP_COUNT; rayStep++) {
      vec3 point = surface.position + surface.normal * 0.6 + direction * rayLength;
      transmission *= 1.0 - 0.8 * saturate(getTownHeight(point) - point.y);
      rayLength *= 2.5;
    }
    access += transmission;
  }
  return access / float(SKY_RAY_COUNT);
}

float getContactShadow(Surface surface, mat2 rotation, float jitter) {
  vec3 position = projectPoint(surface.position);
  vec3 normal = toView(surface.normal);
  float occlusion = 0.0;
  for (int tap = 0; tap < CONTACT_TAP_COUNT; tap++) {
    vec2 offset = rotation * normalize(getDiscPoint(tap, CONTACT_TAP_COUNT)) * (float(tap) + jitter) / float(CONTACT_TAP_COUNT);
    vec3 toOccluder = readViewPosition(toTexel(position.xy + offset * CONTACT_RADIUS)) - position;
    float occluderDistance = length(toOccluder) + 1e-3;
    occlusion += saturate(dot(toOccluder, normal) / occluderDistance - 0.12) * smoothRamp(2.4, 0.6, occluderDistance);
  }
  return saturate(1.0 - 2.1 * occlusion / float(CONTACT_TAP_COUNT));
}

void main() {
  Surface surface = readSurface(toTexel(vView));
  float jitter = getBayerThreshold(gl_FragCoord.xy);
  mat2 rotation = getRotation(jitter * 16.0 * GOLDEN_ANGLE);
  vec2 casters = findCasters(surface, uShadowSoftness * 16.0 * (0.6 + 0.6 * jitter), rotation);
  fragmentColor = vec4(getSkyAccess(surface, rotation, jitter), getContactShadow(surface, rotation, jitter), casters.x / MAX_CASTER_DISTANCE, casters.y);
}
