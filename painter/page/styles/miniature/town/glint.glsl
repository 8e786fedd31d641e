// A glint, if the surface at the sprite's centre (`vParameters.xy`) sparkles: water, snow, gold and glass in sunlight, or floodlit metal at night.

#include "../../../shaders/include/gBuffer.glsl"
#include "../../../shaders/include/weathering.glsl"
#include "../include/glare.glsl"

const vec3 GLINT_COLOR = vec3(1.0, 0.98, 0.9);

uniform sampler2D uTown;

void main() {
  Surface surface = readSurface(toTexel(vParameters.xy));
  bool isIcy = uIce > 0.0 && surface.normal.y > 0.5;
  bool isShiny = isIcy || isWater(surface) || surface.material == MATERIAL_GOLD || (surface.material == MATERIAL_CURTAIN_WALL && !isPerspective());
  bool isFloodlitMetal = surface.material == MATERIAL_METAL && getMaxChannel(surface.floodlight) > 0.0;
  float isBright = step(0.62, getMaxChannel(sampleLayer(uTown, toTownUv(vParameters.xy)).rgb));
  float strength = float(isShiny) * step(1.0, uSunVisibility) + float(isFloodlitMetal) * step(1.0, uDarkness);
  fragmentColor = vec4(GLINT_COLOR, 0.6) * min(getGlare(vLocal), 1.0) * strength * isBright * vColor.a;
}
