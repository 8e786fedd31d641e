// Roughly the light that each surface reflects. Blurred, it colours the shade of its neighbours.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/shadow.glsl"

// Unmixed, a lawn would turn the walls beside it green.
const float DESATURATION = 0.55;
const vec3 WARM_GREY = vec3(1.12, 0.95, 0.86);

void main() {
  Surface surface = readSurface(toTexel(vView));
  vec3 albedo = mix(surface.color * surface.color, vec3(0.85), uSnowCover * saturate(surface.normal.y));
  vec3 light = albedo * (uSunColor * saturate(dot(surface.normal, uSunDirection)) * getSunExposure(surface, 0.5) + uAmbientColor * 0.45);
  light = mix(light, getLuminance(light) * WARM_GREY, DESATURATION * (1.0 - uDarkness));
  fragmentColor = surface.material == MATERIAL_NONE ? vec4(0.0) : vec4(light, 1.0);
}
