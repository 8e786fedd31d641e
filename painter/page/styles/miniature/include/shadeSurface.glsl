// Lights one surface. The town and the movers share this, so that they match.

#ifndef SHADE_SURFACE
#define SHADE_SURFACE

#include "../../../shaders/include/weathering.glsl"
#include "toneMap.glsl"

const vec3 DIM_WINDOW_COLOR = vec3(1.0, 0.33, 0.06);
const vec3 BRIGHT_WINDOW_COLOR = vec3(1.0, 0.54, 0.18);
const vec3 LAMP_COLOR = vec3(1.0, 0.8, 0.5);
// Offsets the blue of the night sky, which would turn a warm floodlight pink.
const vec3 FLOODLIGHT_FILTER = vec3(0.92, 0.9, 0.62);
const vec3 RIM_LIGHT_COLOR = vec3(1.0, 0.55, 0.22);
// The plinth's gold rim lights the wall above this height.
const float RIM_HEIGHT = -4.8;

// By material id: the strength and the tightness of its highlight, and how far it mirrors the sky.
uniform vec3 uSheens[32];

// The light that reaches a surface.
struct Illumination {
  float sunExposure;
  // The unobstructed fraction of its hemisphere.
  float skyAccess;
  // Below 1 in creases and where objects touch.
  float contact;
  // From the surfaces that obstruct the rest of the hemisphere.
  vec3 bounce;
  vec3 lamps;
};

vec3 getDiffuseLight(Surface surface, Illumination light, vec3 albedo) {
  bool isFoliage = surface.material == MATERIAL_FOLIAGE;
  float sunAngle = dot(surface.normal, uSunDirection);
  // Leaves let light through. Walls get a little extra, so that facades stand out from the ground.
  float sunFactor = isFoliage ? saturate(sunAngle * 0.7 + 0.3) : saturate(sunAngle) * (1.2 - 0.3 * abs(surface.normal.y));
  float exposure = isWater(surface) ? 0.35 + 0.65 * light.sunExposure : light.sunExposure;
  vec3 sun = uSunColor * sunFactor * exposure * mix(1.0, light.contact, 0.45);
  // Light that scatters inside the material reddens the edge of a shadow, and makes leaves glow.
  sun += uSunColor * albedo * (exposure * (1.0 - exposure) * sunFactor * vec3(0.5, 0.15, 0.0) + (isFoliage ? 0.12 * light.contact : 0.0));

  vec3 sky = mix(uBounceColor, uAmbientColor, saturate(0.85 + 0.6 * surface.normal.y)) * (0.98 + 0.14 * sunAngle);
  vec3 indirect = mix(light.bounce, sky, light.skyAccess) * mix(vec3(0.12, 0.05, 0.06), vec3(1.0), light.contact * (0.5 + 0.5 * light.contact));
  indirect *= 1.0 + saturate(-sunAngle * 1.6) * vec3(0.2, 0.22, 0.78) * (1.0 - 0.6 * uOvercast);
  return (sun + indirect) * (surface.material == MATERIAL_SNOW ? 1.22 + 0.6 * uDarkness : 1.0) + light.lamps * light.contact;
}

vec3 getSpecularLight(Surface surface, Illumination light, vec3 albedo) {
  vec3 sheen = uSheens[surface.material];
  float alignment = saturate(dot(surface.normal, normalize(uSunDirection + getCameraDirection())));
  vec3 highlight = uSunColor * light.sunExposure * pow(alignment, sheen.y) * sheen.x * (1.0 + uWetness);
  // Diagonal bands suggest the clouds and buildings that glass would mirror.
  float bands = sin(dot(surface.position, vec3(0.5, 0.33, -0.5))) * sin(dot(surface.position, vec3(0.21, 0.12, -0.21)));
  vec3 mirrored = mix(uHorizonColor, uZenithColor, 0.3) * sheen.z * (0.5 + smoothRamp(-0.1, 0.6, bands)) * light.contact;
  return (highlight + mirrored) * (surface.material == MATERIAL_GOLD ? albedo * 1.6 : vec3(1.0));
}

vec3 getEmittedLight(Surface surface, Illumination light, vec3 albedo) {
  float emission = surface.emission;
  vec3 emitted = vec3(0.0);
  if (isLitWindow(surface)) emitted = mix(DIM_WINDOW_COLOR, BRIGHT_WINDOW_COLOR, emission) * (0.4 + 1.7 * emission) * mix(vec3(0.8, 0.9, 0.65), vec3(1.0), uDarkness);
  if (surface.material == MATERIAL_CURTAIN_WALL) emitted *= vec3(0.62, 0.84, 0.95) * (0.25 + 0.75 * emission) * (0.5 + 0.5 * uDarkness);
  if (surface.material == MATERIAL_LAMP) emitted = albedo * LAMP_COLOR * emission * 9.0 * uLampLevel;
  if (surface.material == MATERIAL_NEON) emitted = albedo * emission * 2.6 * uLampLevel;
  // The name and the gold rim stay readable in any light.
  if (surface.material == MATERIAL_PLINTH) emitted = albedo * (emission * (uSunDirection.z > 0.0 ? 0.22 : 0.6) + uDarkness * (0.1 + 0.45 * smoothRamp(0.25, 0.5, albedo.g)));

  // Floodlights stand on the ground, so they favour walls and undersides, and fronts over sides.
  float floodFactor = saturate(0.62 - 0.5 * surface.normal.y + 0.22 * (surface.normal.z - surface.normal.x));
  // Metal mirrors the floodlight, so it shines brightly whatever its paint.
  vec3 floodAlbedo = surface.material == MATERIAL_METAL ? (albedo + getMaxChannel(albedo)) * 1.45 / (0.25 + getMaxChannel(albedo)) : albedo * sqrt(surface.floodlight);
  emitted += floodAlbedo * surface.floodlight * FLOODLIGHT_FILTER * (0.04 + floodFactor * floodFactor) * light.contact * light.contact * uDarkness * uLampLevel;

  bool isOuterWall = surface.material == MATERIAL_MASONRY && getPlinthDistance(surface.position.xz) > -uPlinthOverhang - 0.5;
  float rimLight = isOuterWall ? exp(min(0.0, RIM_HEIGHT - surface.position.y) * 0.65) : 0.0;
  return emitted + albedo * RIM_LIGHT_COLOR * rimLight * 0.55 * uDarkness * uDarkness;
}

// Air veils the back of the town. Fog also pools near the ground.
vec3 applyAerialPerspective(vec3 color, vec3 position) {
  float farness = smoothRamp(35.0, -65.0, dot(position.xz, normalize(getCameraDirection().xz)));
  float lowness = smoothRamp(34.0, 0.0, position.y);
  float veil = farness * farness * (0.02 + 0.06 * uOvercast + 0.1 * uMist + 0.1 * uRainfall);
  veil += uHaze * (0.02 + 0.4 * farness * sqrt(farness)) + uFog * (0.03 + farness * (0.3 + 0.22 * lowness));
  return mix(color, uHorizonColor * 1.05 + uGlowColor * 0.2, min(veil, 0.8));
}

// Returns the display colour of a surface.
vec3 shadeSurface(Surface surface, Illumination light) {
  vec3 albedo = toLinear(surface.color);
  vec3 reflected = albedo * getDiffuseLight(surface, light, albedo) + getSpecularLight(surface, light, albedo);
  vec3 color = reflected * (isLitWindow(surface) ? 0.3 : 1.0) + getEmittedLight(surface, light, albedo);
  return applyToneMap(applyAerialPerspective(color, surface.position));
}

#endif
