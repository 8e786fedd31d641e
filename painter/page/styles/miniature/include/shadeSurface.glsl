// Lights one surface, in linear light. Every view and the movers of a video share this.

#ifndef SHADE_SURFACE
#define SHADE_SURFACE

#include "atmosphere.glsl"
#include "emission.glsl"

// The share of sunlight that the town bounces into its own shade.
const vec3 SUN_BOUNCE = vec3(0.085, 0.058, 0.036);
// Light that scatters inside a material reddens the edge of a shadow.
const vec3 PENUMBRA_SCATTER = vec3(0.4, 0.12, 0.0);
const vec3 CREASE_FILTER = vec3(0.14, 0.08, 0.09);
// The sky opposite the sun is bluer.
const vec3 SHADE_SIDE_GAIN = vec3(0.04, 0.08, 0.42);
// Snow scatters skylight into its own shade, and turns it blue.
const vec3 SNOW_SKY_GAIN = vec3(0.02, 0.1, 0.3);
// Glass and gilding take their color from what they mirror more than from their paint.
const vec3 CURTAIN_WALL_FILTER = vec3(0.5, 0.42, 0.48);
const vec3 WINDOW_FILTER = vec3(0.5);
const vec3 GOLD_FILTER = vec3(0.68, 0.56, 0.52);
// The light of many windows and lamps, which fills the streets after dark up to about this height.
const vec3 STREET_GLOW = vec3(0.62, 0.29, 0.07);
const float STREET_GLOW_HEIGHT = 10.0;
// The share of haze and fog that covers a landmark, which must stay recognizable.
const float LANDMARK_VEIL = 0.5;
const vec3 FOG_LIGHT_FILTER = vec3(0.75, 0.42, 0.0);
const float FOG_LAMP_SCATTER = 0.1;
// A deeper shade models a landmark, and sets a pale one apart from the sky.
const float LANDMARK_SHADE = 0.92;
const float PALE_WALL_COMPRESSION = 0.3;
const float SUMMIT_VEIL = 0.78;
// In view units.
const float FOOT_HAZE_HEIGHT = 20.0;
// Under cloud, a thin patch lets the sun through to the landmarks. The rest of the town gets this share of it.
const float OVERCAST_SUNLIGHT = 0.55;
// As a fraction of the subject's distance.
const float CLOUD_BREAK_RADIUS = 0.45;
// Water owes this much of its color to a blue sky.
const float WATER_OVERCAST_DESATURATION = 0.15;
const vec3 DISTANCE_TINT = vec3(0.62, 0.82, 1.6);
const float DISTANCE_DESATURATION = 1.2;

// By material id: the strength and the exponent of its highlight, and how far it mirrors the sky.
uniform vec3 uSpecularParameters[MATERIAL_LIMIT];
// Scales the daylight on surfaces. The sky and the lights keep their brightness.
uniform float uExposure;

// The light that reaches a surface.
struct Illumination {
  // 1 in sunlight and 0 in shadow.
  float shadowFactor;
  // The unobstructed fraction of its hemisphere.
  float skyVisibility;
  // Below 1 in creases and where objects touch.
  float ambientOcclusion;
  vec3 lamps;
};

vec3 getAlbedo(Surface surface) {
  vec3 color = surface.color;
  // Within 1% of the display's gamma.
  vec3 albedo = color * color * (0.76 + 0.24 * color);
  if (surface.material == MATERIAL_CURTAIN_WALL && surface.kind == KIND_HOUSE) albedo *= CURTAIN_WALL_FILTER;
  if (surface.material == MATERIAL_WINDOW) albedo *= WINDOW_FILTER;
  if (surface.material == MATERIAL_GOLD) albedo *= GOLD_FILTER;
  // A white wall would burn out, and lose its modeling.
  if (surface.kind == KIND_LANDMARK) albedo /= 1.0 + PALE_WALL_COMPRESSION * getLuminance(albedo);
  if (isWater(surface)) albedo = mix(albedo, vec3(getLuminance(albedo)), WATER_OVERCAST_DESATURATION * uOvercast);
  return albedo;
}

float getCloudBreak(Surface surface) {
  float offset = abs(getRelativeDistance(surface.position) - 1.0);
  return surface.kind == KIND_LANDMARK ? 1.3 : mix(1.05, OVERCAST_SUNLIGHT, smoothRamp(0.0, CLOUD_BREAK_RADIUS, offset));
}

vec3 getSunlight(Surface surface, Illumination light) {
  float incidence = dot(surface.normal, uSunDirection);
  float penumbra = light.shadowFactor * (1.0 - light.shadowFactor) * (1.0 - uOvercast);
  vec3 strength = saturate(incidence) * ((1.25 - 0.3 * incidence) * light.shadowFactor + penumbra * PENUMBRA_SCATTER);
  // Leaves let light through, and water scatters it below its surface.
  if (surface.material == MATERIAL_FOLIAGE) strength = vec3(saturate(incidence * 0.7 + 0.35) * (0.14 + 0.86 * light.shadowFactor));
  if (surface.material == MATERIAL_SNOW) strength *= mix(0.8, 1.3, uOvercast);
  strength *= mix(1.0, getCloudBreak(surface), uOvercast);
  vec3 sunlight = uSunColor * strength;
  if (isWater(surface)) sunlight = vec3(0.7, 0.8, 0.95) * getLuminance(uSunColor) * saturate(incidence) * (0.3 + 0.7 * light.shadowFactor);
  return sunlight * mix(1.0, light.ambientOcclusion, 0.4);
}

vec3 getIndirectLight(Surface surface, Illumination light) {
  float incidence = dot(surface.normal, uSunDirection);
  float snow = float(surface.material == MATERIAL_SNOW);
  vec3 sky = mix(uBounceColor, uAmbientColor, saturate(0.75 + 0.6 * surface.normal.y));
  sky *= (0.8 + 0.22 * incidence + 0.12 * uOvercast) * (1.0 + saturate(-incidence * 1.6) * SHADE_SIDE_GAIN);
  vec3 bounce = uBounceColor * 0.3 + uSunColor * SUN_BOUNCE;
  vec3 crease = mix(CREASE_FILTER, vec3(1.0), light.ambientOcclusion * (0.5 + 0.5 * light.ambientOcclusion));
  return mix(bounce, sky, mix(light.skyVisibility, 1.0, 0.4 * snow)) * crease * (1.0 + snow * (SNOW_SKY_GAIN * (1.0 - uDarkness) + 0.1 * uDarkness));
}

vec3 getLamplight(Surface surface, Illumination light, vec3 albedo) {
  vec3 lamps = light.lamps * 1.65 / (1.0 + 0.35 * getMaxChannel(light.lamps));
  bool isPaved = surface.material == MATERIAL_ROAD || surface.material == MATERIAL_PAVING;
  bool isInStreet = isPaved || surface.material == MATERIAL_SNOW || surface.kind == KIND_HOUSE || surface.kind == KIND_PROP;
  if (isInStreet) lamps += STREET_GLOW * (1.0 - (surface.material == MATERIAL_SNOW ? 0.9 : 0.55) * light.skyVisibility) * smoothRamp(STREET_GLOW_HEIGHT, 0.0, surface.position.y) * uDarkness;
  // A wet street mirrors lamplight instead of scattering it.
  if (isPaved) lamps *= 1.0 - 0.4 * uWetness;
  // Snow and pale floodlit stone would burn out.
  if (surface.material == MATERIAL_SNOW) lamps *= vec3(0.75, 0.68, 0.34);
  if (surface.kind == KIND_LANDMARK) lamps *= 0.6 - 0.6 * getLuminance(albedo);
  return lamps * light.ambientOcclusion;
}

vec3 getSpecularLight(Surface surface, SurfaceDetail detail, Illumination light, vec3 albedo) {
  vec3 parameters = uSpecularParameters[surface.material];
  vec3 toCamera = getCameraDirection(surface.position);
  float alignment = saturate(dot(surface.normal, normalize(uSunDirection + toCamera)));
  // This approximates `pow(alignment, parameters.y)`.
  float lobe = saturate(1.0 - (1.0 - alignment) * parameters.y / 3.0);
  vec3 highlightFilter = isGlass(surface) ? vec3(0.42, 0.3, 0.2) : vec3(1.0 + uWetness);
  vec3 highlight = uSunColor * highlightFilter * light.shadowFactor * lobe * lobe * lobe * parameters.x;

  // Bands of higher and lower sky suggest the clouds and buildings that glass would mirror.
  vec3 mirrorRay = reflect(-toCamera, surface.normal);
  vec3 sky = getSkyGradient(0.1 + abs(mirrorRay.y) * 0.6 + detail.streaks * 0.5 - 0.3 * dot(mirrorRay, uSunDirection));
  float obliqueness = 1.0 - saturate(dot(toCamera, surface.normal));
  float fresnel = obliqueness * obliqueness * obliqueness * obliqueness;
  float reflectance = parameters.z * (0.25 + 1.6 * detail.streaks * detail.streaks + 2.0 * fresnel) * (0.45 + getLuminance(surface.color));
  bool isBuilding = surface.kind == KIND_HOUSE || surface.kind == KIND_LANDMARK;
  if (isBuilding) reflectance += uWetness * 0.22 * saturate(surface.normal.y);
  return (highlight + sky * reflectance * light.ambientOcclusion) * (surface.material == MATERIAL_GOLD ? albedo * 1.8 : vec3(1.0));
}

// Returns the light that reaches the camera from a surface that appears at `view`.
vec3 shadeSurface(Surface surface, SurfaceDetail detail, Illumination light, vec2 view) {
  vec3 albedo = getAlbedo(surface);
  // A shaded street is brightened without burning out what stands in full sun.
  float sunGain = min(uExposure, 1.0 + 0.1 * uOvercast);
  vec3 radiance = albedo * (getSunlight(surface, light) * sunGain + getIndirectLight(surface, light) * uExposure * (surface.kind == KIND_LANDMARK ? LANDMARK_SHADE : 1.0));
  radiance += getSpecularLight(surface, detail, light, albedo);
  if (HAS_LAMPS) {
    radiance += albedo * getLamplight(surface, light, albedo) + getLampEmission(surface, albedo);
    radiance += getFloodlight(surface, detail, albedo, light.shadowFactor) * light.ambientOcclusion * light.ambientOcclusion;
    if (isLitRoom(surface)) radiance = radiance * 0.3 + getRoomLight(surface, detail) * (0.62 + 0.48 * light.ambientOcclusion);
  }
  vec4 atmosphere = getAtmosphere(surface.position, view);
  // Among mountains, only a landmark has a floodlight.
  if (surface.kind == KIND_LANDMARK || (surface.kind == KIND_BACKDROP && surface.floodlight.b > 0.0)) atmosphere *= LANDMARK_VEIL;
  // Hills rise out of the pale haze at their foot into thinner, bluer air.
  vec4 summitAir = vec4(mix(uSkyRoots[1] * uSkyRoots[1], uSkyRoots[2] * uSkyRoots[2], 0.8), 1.0) * atmosphere.a * SUMMIT_VEIL;
  if (surface.kind == KIND_BACKDROP) atmosphere = mix(atmosphere, summitAir, smoothRamp(0.0, FOOT_HAZE_HEIGHT, surface.position.y * getViewScale(surface.position)) * (1.0 - 0.7 * max(uFog, uHaze)));
  // Air also takes the color out of what is behind it, or far woods would be mint green.
  radiance = mix(radiance, getLuminance(radiance) * DISTANCE_TINT, min(atmosphere.a * DISTANCE_DESATURATION, 0.9));
  // After dark, lights shine through fog and color it.
  if (HAS_LAMPS) atmosphere.rgb += (radiance * FOG_LIGHT_FILTER + light.lamps * FOG_LAMP_SCATTER) * atmosphere.a * uFog * uDarkness;
  return radiance * (1.0 - atmosphere.a) + atmosphere.rgb;
}

#endif
