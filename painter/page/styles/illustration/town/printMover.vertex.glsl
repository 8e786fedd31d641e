// Prints a mover in a video, per vertex. Movers have no outline.
#include "../../../shaders/programs/mesh.attributes.glsl"
#include "../include/shadeSurface.glsl"
#include "../include/fogBank.glsl"

// The length of FOG_BANKS in fogRibbons.ts.
const int MAX_FOG_BANK_COUNT = 7;

uniform float uFogBankCount;
uniform vec4 uFogBanks[MAX_FOG_BANK_COUNT];
uniform float uFogBankOpacities[MAX_FOG_BANK_COUNT];
uniform vec3 uVaporInk;

out vec3 vColor;

void main() {
  vec3 view = projectPoint(position);
  vColor = shadeSurface(getVertexSurface(), view.xy);
  // The banks are drawn with the scenery, before the movers.
  for (int index = 0; index < int(uFogBankCount); index++) {
    float drop = getCrestDrop(uFogBanks[index], view.xy);
    vColor = mix(vColor, uVaporInk, uFogBankOpacities[index] * getBankDensity(uFogBanks[index], drop, view.z) * step(0.0, drop));
  }
  gl_Position = toClip(uProjection * vec4(position, 1.0), uDepthLimits);
}
