// Lights the lacquer, metal and name of the pedestal by the room, since the weather stays inside the glass. Writes encoded radiance.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/ground.glsl"
#include "../include/hdr.glsl"
#include "glass.glsl"

const vec3 KEY_LIGHT_COLOR = vec3(0.85, 0.74, 0.62);
const vec3 FILL_LIGHT_COLOR = vec3(0.36, 0.31, 0.32);
const vec3 NAME_RADIANCE = vec3(1.0, 0.68, 0.26);

uniform sampler2D uOcclusion;
// The height of the name's middle, the radius of its band, and the factor by which the name is enlarged.
uniform vec3 uNameBand;

float getBandNameCoverage(Surface surface) {
  vec2 point = vec2(atan(surface.position.x, surface.position.z) * uNameBand.y, uNameBand.x - surface.position.y);
  vec2 uv = 0.5 + point / (uNameArea.zw * uNameBand.z);
  return uv == saturate(uv) && surface.material == MATERIAL_PLINTH ? sampleLayer(uName, uv).a : 0.0;
}

void main() {
  Surface surface = readSurface(toTexel(vView));
  vec3 normal = normalize(surface.normal);
  vec3 albedo = toLinear(surface.color);
  vec3 toCamera = getCameraDirection(surface.position);
  vec3 mirrorRay = reflect(-toCamera, normal);
  vec3 room = getRoomRadiance(mirrorRay);
  float keyLight = saturate(dot(normal, vec3(0.6 * sign(uSunDirection.x), 0.58, 0.55)));
  vec3 diffuse = albedo * (KEY_LIGHT_COLOR * keyLight + FILL_LIGHT_COLOR) * sampleLayer(uOcclusion, toTownUv(vView)).g;

  vec3 lacquer = diffuse + room * (0.045 + 0.3 * pow(1.0 - saturate(dot(toCamera, normal)), 4.0));
  vec3 metal = diffuse * 0.4 + albedo * (room * 0.7 + 0.7 * smoothRamp(0.2, 0.8, mirrorRay.y));
  vec3 radiance = mix(surface.material == MATERIAL_PLINTH ? lacquer : metal, NAME_RADIANCE * (0.45 + 0.7 * keyLight), getBandNameCoverage(surface));
  bool isPedestal = surface.kind == KIND_SKY && (surface.material == MATERIAL_PLINTH || surface.material == MATERIAL_GOLD);
  fragmentColor = isPedestal ? vec4(encodeRadiance(radiance), 1.0) : vec4(0.0);
}
