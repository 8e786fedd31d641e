// Writes what drawMirror.glsl needs in every frame.
// The first output holds swell (rg) and ripples (ba) as complex numbers, which travel when they are rotated.

#include "../../../shaders/include/gBuffer.glsl"
#include "../include/atmosphere.glsl"
#include "../include/ice.glsl"
#include "../include/surfaceDetail.glsl"
#include "mirrorSurface.glsl"

// Per scene unit, across and along the line of sight.
const vec2 SWELL_FREQUENCY = vec2(0.3, 0.75);
const vec2 RIPPLE_FREQUENCY = vec2(0.95, 2.1);
// Radians per cell of noise.
const float WAVE_NUMBER = 2.0;
// In scene units.
const vec2 SETT_SIZE = vec2(0.42, 0.34);
const vec2 SLAB_SIZE = vec2(0.875);
// From straight above, and at a grazing angle. Real water mirrors less, and would look dark.
const vec2 WATER_REFLECTANCES = vec2(0.28, 0.82);
// Of wet paving: far away by day, where a strong mirror would resemble a flood, and otherwise.
const vec2 DAMP_REFLECTANCES = vec2(0.4, 0.66);
const float PUDDLE_REFLECTANCE = 0.9;
// drawMirror.glsl draws only where the reflectance is above 0, and must draw all water.
const float MIN_REFLECTANCE = 1.0 / 255.0;

uniform sampler2D uTrace;

// Reflectance, the amplitude of displacement, the proximity of the shore, and the visibility of open water.
layout(location = 1) out vec4 properties;

vec2 getWaveField(vec2 point) {
  return getRotation(point.y * WAVE_NUMBER) * (vec2(getNoise(point), getNoise(point * 0.8 + 40.0)) - 0.5);
}

// Far waves would be finer than a pixel, so they grow with distance.
vec2 toWavePoint(vec3 position) {
  vec2 forward = -normalize(getCameraDirection().xz);
  vec2 point = vec2(toView(position).x, dot(position.xz, forward));
  if (!isPerspective()) return point;
  float knee = 30.0 * sqrt(abs(uCamera.y - position.y) + 1.0);
  float distanceRatio = getCameraDistance(position) / knee;
  return vec2(point.x * inversesqrt(1.0 + 0.3 * distanceRatio * distanceRatio), knee * atan(distanceRatio) * 1.25);
}

void main() {
  Surface surface = readSurface(toTexel(vView));
  vec2 point = toWavePoint(surface.position);
  vec4 waves = vec4(getWaveField(point * SWELL_FREQUENCY), getWaveField(point * RIPPLE_FREQUENCY));
  float scale = getViewScale(surface.position);
  float patches = getMirrorPatches(surface);
  float patchNoise = getPatchNoise(surface);
  float obliqueness = 1.0 - getCameraDirection(surface.position).y;
  float fresnel = obliqueness * obliqueness * obliqueness;
  float amplitude = (0.16 + sampleLayer(uTrace, toTownUv(vView)).a) * min(0.3 + 0.25 * scale, 1.0);
  float transmittance = 1.0 - getAtmosphere(surface.position, vView).a;

  properties = vec4(0.0);
  if (isOpenWater(surface)) {
    float openness = (1.0 - getFloeCoverage(surface, patchNoise)) * transmittance;
    float reflectance = mix(WATER_REFLECTANCES.x, WATER_REFLECTANCES.y, max(fresnel * obliqueness, sqrt(getRibbonFraction(surface)) * uCamera.w)) * openness;
    float offshoreDistance = getOffshoreDistance(surface.position.xz);
    // Ponds and fountains lie inland, and have no foam.
    float shoreProximity = saturate(1.0 - offshoreDistance / 2.0) * smoothRamp(-1.5, -0.8, offshoreDistance);
    properties = vec4(max(reflectance, MIN_REFLECTANCE), amplitude * (0.14 + 0.42 * patches) * (1.0 + uWind), shoreProximity, openness);
  } else if (isMirror(surface)) {
    // Setts break the mirror outside the puddles, or the street would resemble a canal.
    float puddle = getPuddleCoverage(patches);
    vec2 block = surface.position.xz / (surface.material == MATERIAL_ROAD ? SETT_SIZE : SLAB_SIZE);
    block.x += floor(block.y) * 0.5;
    float settVisibility = smoothRamp(2.5, 9.0, scale);
    float roughness = (1.0 - puddle) * settVisibility;
    float joint = step(min(fract(block.x) * 1.8, fract(block.y)), 0.13);
    float reflectance = mix(mix(DAMP_REFLECTANCES.x, DAMP_REFLECTANCES.y, max(settVisibility, uDarkness * uDarkness)), PUDDLE_REFLECTANCE, puddle) * (0.45 + 0.55 * fresnel) * (1.0 - roughness * (0.5 * joint + 0.25 * getCellHash(block + 5.0)));
    // On a street the first pair is a fixed tilt of each sett.
    waves = vec4((vec2(getCellHash(block), getCellHash(block + 11.0)) - 0.5) * roughness, waves.zw * amplitude);
    properties = vec4(reflectance * sqrt(uWetness) * (1.0 - getSnowCoverage(surface, patchNoise)) * transmittance, 0.36, 0.0, 0.0);
  }
  fragmentColor = waves * 0.7 + 0.5;
}
